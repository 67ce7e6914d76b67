import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffActionItem, StaffActionKind } from '@/api/generated';
import { StaffActionRow } from '@/components/admin/StaffActionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useStaffActionsQuery } from '@/hooks/admin/useAdmin';
import type { ScreenProps } from '@/navigation/types';

const WITHDRAWAL_ACTION_KINDS: StaffActionKind[] = [
  'take_withdrawal',
  'take_over_withdrawal',
  'approve_withdrawal',
  'reject_withdrawal',
  'pay_out_balance',
];

export function StaffLogScreen({ navigation, route }: ScreenProps<'StaffLog'>): ReactElement {
  const { t } = useTranslation();
  const actionsQuery = useStaffActionsQuery(route.params?.userId);

  function openTarget({ kind, targetId, affectedUser }: StaffActionItem): void {
    if (kind === 'resolve_report') {
      navigation.navigate('ReportReview', { reportId: targetId });
    } else if (WITHDRAWAL_ACTION_KINDS.includes(kind)) {
      navigation.navigate('WithdrawalReview', { withdrawalId: targetId });
    } else if (kind === 'confirm_payment' || kind === 'reject_payment_claim') {
      navigation.navigate('PaymentLookup', { payerId: affectedUser.id });
    } else {
      navigation.navigate('AdminUser', { userId: affectedUser.id });
    }
  }

  return (
    <Screen>
      <Header title={t('admin.log.title')} />
      <PagedList
        query={actionsQuery}
        renderItem={(action) => (
          <Touchable onPress={() => openTarget(action)}>
            <StaffActionRow action={action} />
          </Touchable>
        )}
        emptyState={
          <EmptyState
            artwork="scroll"
            title={t('admin.log.emptyTitle')}
            message={t('admin.log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
