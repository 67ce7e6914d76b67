import { HttpStatusCode, isAxiosError } from 'axios';

import { getAdapters } from '@/adapters/registry';

import { signOut } from './generated';

const STORAGE_KEY = 'tokensToRevoke';

async function readQueuedTokens(): Promise<string[]> {
  return JSON.parse((await getAdapters().secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function updateQueuedTokens(update: (tokens: string[]) => string[]): Promise<void> {
  const tokens = update(await readQueuedTokens());
  await getAdapters().secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Returns false when the request failed, so `token` may still be valid. */
async function revokeToken(token: string): Promise<boolean> {
  try {
    await signOut({ auth: token });
    return true;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    return error.response?.status === HttpStatusCode.Unauthorized;
  }
}

/** The server pushes to this phone until it revokes the session, even after an offline sign-out. */
export function queueRevocation(token: string): Promise<void> {
  return updateQueuedTokens((tokens) => [...tokens, token]);
}

/** A token whose request fails stays queued for the next call. */
export async function flushRevocations(): Promise<void> {
  for (const token of await readQueuedTokens()) {
    if (await revokeToken(token)) {
      await updateQueuedTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }
}
