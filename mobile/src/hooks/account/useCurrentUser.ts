import { createContext, use } from 'react';

import type { UserAccount } from '@/api/generated';

export const CurrentUserContext = createContext<UserAccount | null>(null);

export function useCurrentUser(): UserAccount {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a signed-in session');
  return user;
}
