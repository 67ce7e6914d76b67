import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerReconciliation } from '@/api/generated';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountRow } from '@/components/wallet/AmountRow';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

function Term({ label, amountSatang }: { label: string; amountSatang: number }): ReactElement {
  const { formatExactBaht } = useFormatters();
  return (
    <Row accessible isWrapping style={styles.term}>
      <Text color="textSecondary">{label}</Text>
      <Text>{formatExactBaht(amountSatang)}</Text>
    </Row>
  );
}

/** The two sides that must be equal: the money at the bank, and whom it belongs to. */
export function LedgerEquation({ ledger }: { ledger: LedgerReconciliation }): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  return (
    <>
      <SectionHeader title={t('finance.ledger.bankSide')} />
      <Term label={t('finance.ledger.qrReceived')} amountSatang={ledger.qrReceivedSatang} />
      <Term
        label={t('finance.ledger.withdrawalsPaid')}
        amountSatang={-ledger.withdrawalsPaidSatang}
      />
      <AmountRow
        title={t('finance.ledger.netReceived')}
        amount={formatExactBaht(ledger.netReceivedSatang)}
      />

      <SectionHeader title={t('finance.ledger.ownerSide')} />
      <Term label={t('finance.ledger.wallets')} amountSatang={ledger.walletBalancesSatang} />
      <Term label={t('finance.ledger.escrow')} amountSatang={ledger.escrowSatang} />
      <Term
        label={t('finance.ledger.withdrawalsPending')}
        amountSatang={ledger.withdrawalsPendingSatang}
      />
      <Term label={t('finance.ledger.fees')} amountSatang={ledger.platformFeesSatang} />
      <AmountRow
        title={t('finance.ledger.allocated')}
        amount={formatExactBaht(ledger.allocatedSatang)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  term: { justifyContent: 'space-between', columnGap: SPACING.md, paddingVertical: SPACING.sm },
});
