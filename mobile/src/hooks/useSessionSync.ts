import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showError } from '@/api/errors';
import { getMe, type UserAccount } from '@/api/generated';
import { socket } from '@/api/socket';
import { endSession, updateSessionUser } from '@/store/session';

import { useSocketEvent } from './useSocketEvent';

export const CURRENT_USER_KEY = ['me'];

/** Stores the response of a mutation that changed the account. */
export async function cacheCurrentUser(queryClient: QueryClient, user: UserAccount): Promise<void> {
  // A read that started before the change would restore the old values.
  await queryClient.cancelQueries({ queryKey: CURRENT_USER_KEY });
  await updateSessionUser(user);
}

/** Keeps the socket open, and the stored user equal to the server's. */
export function useSessionSync(token: string): void {
  const queryClient = useQueryClient();

  useQuery({
    queryKey: CURRENT_USER_KEY,
    async queryFn({ signal }) {
      const { data: user } = await getMe({ signal });
      await updateSessionUser(user);
      return user;
    },
  });

  useEffect(() => {
    socket.connect(token);
    return () => socket.disconnect();
  }, [token]);

  // Events are not replayed, so anything may have changed while there was no connection.
  useSocketEvent('auth.ok', () => void queryClient.invalidateQueries());
  useSocketEvent('session.revoked', () => void endSession().catch(showError));
}
