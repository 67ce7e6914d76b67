import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showError } from '@/api/errors';
import { getMe } from '@/api/generated';
import { socket } from '@/api/socket';
import { endSession, updateSessionUser } from '@/store/session';

import { useSocketEvent } from './useSocketEvent';

export const CURRENT_USER_KEY = ['me'];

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
