import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueRow } from '@/components/admin/QueueRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePaymentClaimQueueQuery } from '@/hooks/admin/usePaymentClaims';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

export function PaymentClaimQueueScreen({
  navigation,
}: ScreenProps<'PaymentClaimQueue'>): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht, joinDetails } = useFormatters();
  const queueQuery = usePaymentClaimQueueQuery();

  return (
    <Screen>
      <Header title={t('admin.home.payments.title')} />
      <PagedList
        query={queueQuery}
        renderItem={(claim) => (
          <QueueRow
            user={claim.payer}
            details={joinDetails(formatExactBaht(claim.amountSatang), claim.reference)}
            waitingSince={claim.createdAt}
            onPress={() => navigation.navigate('PaymentClaimReview', { claimId: claim.id })}
          />
        )}
        emptyState={
          <EmptyState
            artwork="emptyMailbox"
            title={t('admin.home.emptyQueue')}
            message={t('finance.claims.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
