import { createContext, use } from 'react';

import type { UserAccount } from '@/api/generated';
import { useAppModeStore } from '@/store/appMode';

export type AppMode = 'learning' | 'teaching' | 'staff';

export const CurrentUserContext = createContext<UserAccount | null>(null);

export function useCurrentUser(): UserAccount {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a signed-in session');
  return user;
}

/** Returns which set of tabs the user sees. */
export function useAppMode(): AppMode {
  const { role } = useCurrentUser();
  const prefersLearning = useAppModeStore((state) => state.prefersLearning);
  if (role === 'learner' || prefersLearning) return 'learning';
  return role === 'teacher' ? 'teaching' : 'staff';
}
