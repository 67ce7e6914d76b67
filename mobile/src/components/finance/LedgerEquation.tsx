import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerReport } from '@/api/generated';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { AmountRow } from '@/components/wallet/AmountRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { AmountLine } from './AmountLine';

/** The two sides that must be equal: the money at the bank, and whom it belongs to. */
export function LedgerEquation({ ledger }: { ledger: LedgerReport }): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  return (
    <>
      <SectionHeader title={t('finance.ledger.bankSide')} />
      <AmountLine label={t('finance.ledger.qrReceived')} amountSatang={ledger.qrReceivedSatang} />
      <AmountLine
        label={t('finance.ledger.withdrawalsPaid')}
        amountSatang={-ledger.withdrawalsPaidSatang}
      />
      <AmountRow
        title={t('finance.ledger.netReceived')}
        amount={formatExactBaht(ledger.netReceivedSatang)}
      />

      <SectionHeader title={t('finance.ledger.ownerSide')} />
      <AmountLine label={t('finance.ledger.wallets')} amountSatang={ledger.walletBalancesSatang} />
      <AmountLine label={t('finance.ledger.escrow')} amountSatang={ledger.escrowSatang} />
      <AmountLine
        label={t('finance.ledger.withdrawalsPending')}
        amountSatang={ledger.withdrawalsPendingSatang}
      />
      <AmountLine label={t('finance.ledger.fees')} amountSatang={ledger.platformFeesSatang} />
      <AmountRow
        title={t('finance.ledger.allocated')}
        amount={formatExactBaht(ledger.allocatedSatang)}
      />
    </>
  );
}
