import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { useStaffActionsQuery } from '@/hooks/admin/useAdmin';

import { StaffActionRow } from './StaffActionRow';

interface DecisionLogProps {
  userId: string;
  targetId: string;
  /** For a record that closed without an action of its own. */
  emptyState?: ReactElement;
}

/** Who handled one report, withdrawal or payment of a user, and why. */
export function DecisionLog({ userId, targetId, emptyState }: DecisionLogProps): ReactNode {
  const { t } = useTranslation();
  const actionsQuery = useStaffActionsQuery(userId, targetId);
  const actions = actionsQuery.data;

  if (!actions) {
    return <InlineQueryState query={actionsQuery} skeleton={<SkeletonRows rowCount={1} />} />;
  }
  if (actions.length === 0) return emptyState;
  return (
    <Column>
      <SectionHeader title={t('admin.user.actions')} />
      {actions.map((action) => (
        <StaffActionRow key={action.id} action={action} />
      ))}
    </Column>
  );
}
