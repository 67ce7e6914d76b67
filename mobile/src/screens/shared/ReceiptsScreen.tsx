import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptRow } from '@/components/payment/ReceiptRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useReceiptsQuery } from '@/hooks/money/useReceipts';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const receiptsQuery = useReceiptsQuery();

  return (
    <Screen>
      <Header title={t('payment.receipts.title')} />
      <PagedList
        query={receiptsQuery}
        getSectionTitle={({ createdAt }) => formatDate(getBangkokDate(createdAt), 'monthYear')}
        renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
        emptyState={
          <EmptyState
            artwork="receipt"
            title={t('finance.payments.empty.title')}
            message={t('payment.receipts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
