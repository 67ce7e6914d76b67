import type { Role } from '@/api/generated';
import { createEnumTable } from '@/constants/enumTable';
import { useAppModeStore } from '@/store/appMode';

import { useCurrentUser } from './useCurrentUser';

export type AppMode = 'learning' | 'teaching' | 'staff';

const MODE_BY_ROLE = createEnumTable<Role, AppMode>({
  unknown: 'learning',
  learner: 'learning',
  teacher: 'teaching',
  admin: 'staff',
});

/** Returns which set of tabs the user sees. */
export function useAppMode(): AppMode {
  const { role } = useCurrentUser();
  const prefersLearning = useAppModeStore((state) => state.prefersLearning);
  return prefersLearning ? 'learning' : MODE_BY_ROLE[role];
}
