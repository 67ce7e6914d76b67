import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementAmounts } from '@/api/generated';
import { DocumentLineRow } from '@/components/payment/DocumentLineRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCard } from '@/components/wallet/AmountCard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { listTotalLines } from '@/utils/statements';

interface StatementTotalsProps {
  label: string;
  totals: StatementAmounts;
}

export function StatementTotals({ label, totals }: StatementTotalsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Column gap="md">
      <AmountCard label={label} amountSatang={totals.earnedSatang}>
        <Text variant="caption" color="onDarkSecondary">
          {t('wallet.statement.lessonCount', { count: totals.lessonCount })}
        </Text>
      </AmountCard>
      <Column>
        {listTotalLines(totals, formatters).map((line) => (
          <DocumentLineRow key={line.label} {...line} />
        ))}
      </Column>
    </Column>
  );
}
