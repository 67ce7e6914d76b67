import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerReport } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCard } from '@/components/wallet/AmountCard';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function LedgerStatus({ ledger }: { ledger: LedgerReport }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatExactBaht } = useFormatters();
  const sideDifferenceSatang = Math.abs(ledger.netReceivedSatang - ledger.allocatedSatang);
  const walletDifferenceSatang = Math.abs(ledger.walletBalancesSatang - ledger.walletTxnsSatang);
  return (
    <Column gap="md" style={styles.status}>
      <AmountCard label={t('finance.ledger.netReceived')} amountSatang={ledger.netReceivedSatang}>
        <Row gap="md" isWrapping>
          {ledger.isBalanced ? (
            <Badge tone="success" icon="checkmark-circle" label={t('finance.ledger.balanced')} />
          ) : (
            <Badge tone="error" icon="alert-circle" label={t('finance.ledger.unbalanced')} />
          )}
          <Text variant="caption" color="onDarkSecondary">
            {t('finance.ledger.checkedAt', { time: formatDateTime(ledger.checkedAt) })}
          </Text>
        </Row>
      </AmountCard>
      {sideDifferenceSatang > 0 && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('finance.ledger.sideDifference', {
            amount: formatExactBaht(sideDifferenceSatang),
          })}
        />
      )}
      {walletDifferenceSatang > 0 && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('finance.ledger.walletDifference', {
            amount: formatExactBaht(walletDifferenceSatang),
          })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.sm },
});
