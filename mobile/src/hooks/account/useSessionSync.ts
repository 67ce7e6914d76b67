import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showError } from '@/api/errors';
import { getMe, type UserAccount } from '@/api/generated';
import { socket } from '@/api/socket';
import { useSocketEvent } from '@/hooks/data/useSocketEvent';
import { setLanguage } from '@/store/language';
import { endSession, updateSessionUser, useSessionStore } from '@/store/session';

const CURRENT_USER_KEY = ['me'];

/** Stores the response of a mutation that changed the account. */
export async function cacheCurrentUser(queryClient: QueryClient, user: UserAccount): Promise<void> {
  // A read that started before the change would restore the old values.
  await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
  await updateSessionUser(user);
}

/** Keeps the socket open, and the stored user equal to the server's. */
export function useSessionSync(token: string): void {
  useQuery({
    queryKey: CURRENT_USER_KEY,
    async queryFn({ signal }) {
      const { data: user } = await getMe({ signal });
      const storedLanguage = useSessionStore.getState().session?.user.language;
      await updateSessionUser(user);
      // The user changed it on another phone.
      if (user.language !== storedLanguage) await setLanguage(user.language);
      return user;
    },
  });

  useEffect(() => {
    socket.connect(token);
    return () => socket.disconnect();
  }, [token]);

  useSocketEvent('session.revoked', ({ code }) => void endSession(code).catch(showError));
  useSocketEvent('error', ({ code }) => {
    if (code === 'unauthenticated' || code === 'account_suspended') {
      endSession(code).catch(showError);
    }
  });
}
