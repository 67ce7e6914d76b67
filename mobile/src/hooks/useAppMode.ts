import { useAppModeStore } from '@/store/appMode';

import { useCurrentUser } from './useCurrentUser';

export type AppMode = 'learning' | 'teaching' | 'staff';

/** Returns which set of tabs the user sees. */
export function useAppMode(): AppMode {
  const { role } = useCurrentUser();
  const prefersLearning = useAppModeStore((state) => state.prefersLearning);
  if (role === 'learner' || prefersLearning) return 'learning';
  return role === 'teacher' ? 'teaching' : 'staff';
}
