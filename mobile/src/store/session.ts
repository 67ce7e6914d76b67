import { create } from 'zustand';

import { getAdapters } from '@/adapters/registry';
import type { ErrorCode } from '@/api/errors';
import type { UserAccount } from '@/api/generated';

import { activateAccountStorage, eraseAccountStorage } from './accountStorage';
import { dismissConfirmation } from './confirmation';
import { setLanguage } from './language';
import { hideSnackbar } from './snackbar';

/** The user is stored with the token, so that the app starts signed in without a network. */
export interface Session {
  token: string;
  user: UserAccount;
}

interface SessionState {
  session: Session | null;
  /** Why the server ended the last session. Undefined if the user ended it. */
  revocationCode?: ErrorCode;
}

const STORAGE_KEY = 'session';

export const useSessionStore = create<SessionState>(() => ({ session: null }));

async function saveSession(session: Session): Promise<void> {
  useSessionStore.setState({ session });
  await getAdapters().secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

/** A new account has no name until the sign-up form is saved. */
export function hasSignedUp(user: UserAccount | undefined): boolean {
  return user !== undefined && user.name !== '';
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export async function restoreSession(): Promise<void> {
  const storedValue = await getAdapters().secureStorage.getItem(STORAGE_KEY);
  if (storedValue === null) return;
  const session: Session = JSON.parse(storedValue);
  await activateAccountStorage(session.user.id);
  useSessionStore.setState({ session });
}

export async function startSession(session: Session): Promise<void> {
  await activateAccountStorage(session.user.id);
  await saveSession(session);
  await setLanguage(session.user.language);
}

export async function updateSessionUser(user: UserAccount): Promise<void> {
  const { session } = useSessionStore.getState();
  // The response may belong to an account that has signed out since the request.
  if (session?.user.id === user.id) await saveSession({ ...session, user });
}

export async function endSession(revocationCode?: ErrorCode): Promise<void> {
  useSessionStore.setState({ session: null, revocationCode });
  // Both can show the account's data and hold one of its actions.
  dismissConfirmation();
  hideSnackbar();
  const { files, secureStorage } = getAdapters();
  await Promise.all([
    secureStorage.removeItem(STORAGE_KEY),
    eraseAccountStorage(),
    files.clearCache(),
  ]);
}
