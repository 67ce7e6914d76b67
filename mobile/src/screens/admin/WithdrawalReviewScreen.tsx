import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffWithdrawal } from '@/api/generated';
import { DecisionLog } from '@/components/admin/DecisionLog';
import { WaitingBadge } from '@/components/admin/WaitingBadge';
import { WithdrawalAssignment } from '@/components/finance/WithdrawalAssignment';
import { WithdrawalDecisionForm } from '@/components/finance/WithdrawalDecisionForm';
import { WithdrawalDetails } from '@/components/finance/WithdrawalDetails';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { WithdrawalBadge } from '@/components/wallet/WithdrawalStatus';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useStaffWithdrawalQuery } from '@/hooks/admin/useFinance';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

interface WithdrawalProps {
  withdrawal: StaffWithdrawal;
}

function StatusBadge({ withdrawal: { state, createdAt } }: WithdrawalProps): ReactElement {
  if (state === 'requested') return <WaitingBadge since={createdAt} />;
  return <WithdrawalBadge state={state} />;
}

function ReviewContent({ withdrawal }: WithdrawalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const user = useCurrentUser();
  const { createdAt, bankReference } = withdrawal;

  if (withdrawal.state !== 'requested') {
    return (
      <ScrollContent>
        <WithdrawalDetails withdrawal={withdrawal} />
        <ListRow title={t('wallet.withdrawal.requestedAt')} value={formatDateTime(createdAt)} />
        {bankReference && (
          <ListRow title={t('wallet.withdrawal.bankReference')} subtitle={bankReference} />
        )}
        <DecisionLog userId={withdrawal.user.id} targetId={withdrawal.id} />
      </ScrollContent>
    );
  }
  if (withdrawal.user.id === user.id) {
    return (
      <ScrollContent gap="md">
        <WithdrawalDetails withdrawal={withdrawal} />
        <Notice
          tone="neutral"
          icon="information-circle"
          message={t('finance.review.ownWithdrawal')}
        />
      </ScrollContent>
    );
  }
  if (withdrawal.assignee?.id !== user.id || withdrawal.needsOtherApprover) {
    return <WithdrawalAssignment withdrawal={withdrawal} />;
  }
  return <WithdrawalDecisionForm withdrawal={withdrawal} />;
}

export function WithdrawalReviewScreen({ route }: ScreenProps<'WithdrawalReview'>): ReactElement {
  const { t } = useTranslation();
  const withdrawalQuery = useStaffWithdrawalQuery(route.params.withdrawalId);
  return (
    <Screen>
      <Header
        title={t('wallet.withdrawal.title')}
        trailing={withdrawalQuery.data && <StatusBadge withdrawal={withdrawalQuery.data} />}
      />
      <QueryContent query={withdrawalQuery} skeleton={<AmountCardSkeleton />}>
        {(withdrawal) => <ReviewContent withdrawal={withdrawal} />}
      </QueryContent>
    </Screen>
  );
}
