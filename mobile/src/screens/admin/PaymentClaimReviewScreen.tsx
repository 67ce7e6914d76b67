import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffPaymentClaim } from '@/api/generated';
import { DecisionLog } from '@/components/admin/DecisionLog';
import { WaitingBadge } from '@/components/admin/WaitingBadge';
import { ClaimDecisionForm } from '@/components/finance/ClaimDecisionForm';
import { ClaimDetails } from '@/components/finance/ClaimDetails';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { usePaymentClaimQuery } from '@/hooks/admin/usePaymentClaims';
import type { ScreenProps } from '@/navigation/types';

interface ClaimProps {
  claim: StaffPaymentClaim;
}

function StateBadge({ claim: { state, createdAt } }: ClaimProps): ReactElement {
  const { t } = useTranslation();
  if (state === 'pending') return <WaitingBadge since={createdAt} />;
  return (
    <Badge
      tone={state === 'confirmed' ? 'success' : 'neutral'}
      label={t(`payment.claim.states.${state}`)}
    />
  );
}

function ReviewContent({ claim }: ClaimProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isPending = claim.state === 'pending';
  const isOwn = user.id === claim.payment.payer.id || user.id === claim.booking?.teacher.id;
  if (isPending && !isOwn) return <ClaimDecisionForm claim={claim} />;
  return (
    <ScrollContent gap="md">
      <ClaimDetails claim={claim} />
      {isPending ? (
        <Notice tone="neutral" icon="information-circle" message={t('finance.claims.own')} />
      ) : (
        <DecisionLog userId={claim.payment.payer.id} targetId={claim.payment.id} />
      )}
    </ScrollContent>
  );
}

export function PaymentClaimReviewScreen({
  route,
}: ScreenProps<'PaymentClaimReview'>): ReactElement {
  const { t } = useTranslation();
  const claimQuery = usePaymentClaimQuery(route.params.claimId);
  return (
    <Screen>
      <Header
        title={t('finance.transfer.title')}
        trailing={claimQuery.data && <StateBadge claim={claimQuery.data} />}
      />
      <QueryContent query={claimQuery} skeleton={<AmountCardSkeleton />}>
        {(claim) => <ReviewContent claim={claim} />}
      </QueryContent>
    </Screen>
  );
}
