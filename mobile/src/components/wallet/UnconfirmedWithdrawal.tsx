import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface UnconfirmedWithdrawalProps {
  amountSatang: number;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Replaces the form after a lost response, when the balance may already exclude the amount. */
export function UnconfirmedWithdrawal({
  amountSatang,
  isRetrying,
  onRetry,
}: UnconfirmedWithdrawalProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const title = t('wallet.withdraw.unconfirmedTitle', { amount: formatExactBaht(amountSatang) });
  useAnnouncement(title);
  return (
    <ScrollContent>
      <EmptyState
        artwork="satellite"
        title={title}
        message={t('wallet.withdraw.unconfirmedMessage')}
        action={{
          label: t('common.actions.retry'),
          requiresNetwork: true,
          isLoading: isRetrying,
          onPress: onRetry,
        }}
      />
    </ScrollContent>
  );
}
