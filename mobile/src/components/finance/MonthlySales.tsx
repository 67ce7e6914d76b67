import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalesMonth } from '@/api/generated';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { AmountRow } from '@/components/wallet/AmountRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function MonthlySales({ months }: { months: SalesMonth[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatExactBaht, joinDetails } = useFormatters();
  if (months.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('finance.ledger.sales')} />
      {months.map(({ startDate, lessonCount, salesSatang, feeSatang }) => (
        <AmountRow
          key={startDate}
          title={formatDate(startDate, 'monthYear')}
          amount={formatExactBaht(salesSatang)}
        >
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('wallet.statement.lessonCount', { count: lessonCount }),
              t('finance.ledger.monthFees', { amount: formatExactBaht(feeSatang) }),
            )}
          </Text>
        </AmountRow>
      ))}
    </>
  );
}
