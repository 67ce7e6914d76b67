import type { ReactElement } from 'react';

import type { UserSummary } from '@/api/generated';
import { useBlockedUsersQuery } from '@/hooks/safety/useBlocks';

import { UserSafetySheet } from './UserSafetySheet';

interface PartySafetySheetProps {
  user: UserSummary;
  onClose: () => void;
}

/** Reports or blocks a booking's other party. The booking does not say who has blocked whom. */
export function PartySafetySheet({ user, onClose }: PartySafetySheetProps): ReactElement {
  const isBlocked = useBlockedUsersQuery().data?.some(({ id }) => id === user.id) ?? false;
  return <UserSafetySheet user={user} isBlocked={isBlocked} onClose={onClose} />;
}
