import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdminPayment } from '@/api/generated';
import { AmountField } from '@/components/ui/AmountField';
import { Notice } from '@/components/ui/Notice';
import { MAX_TRANSFER_SATANG } from '@/constants/limits';
import type { TransferValues } from '@/hooks/admin/useTransferForm';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { BankReferenceField } from './BankReferenceField';

export function RecordedTransfers({ payment }: { payment: AdminPayment }): ReactElement[] {
  const { t } = useTranslation();
  const { formatDateTime, formatExactBaht } = useFormatters();
  return payment.transfers.map(({ bankReference, amountSatang, createdAt }) => (
    <Notice
      key={bankReference}
      tone="success"
      icon="checkmark-circle"
      message={t('finance.transfer.received', {
        amount: formatExactBaht(amountSatang),
        time: formatDateTime(createdAt),
        reference: bankReference,
      })}
    />
  ));
}

export function TransferFields({ control }: { control: Control<TransferValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();

  function validateAmount(amountSatang: number): string | true {
    const isInRange = amountSatang > 0 && amountSatang <= MAX_TRANSFER_SATANG;
    return (
      isInRange || t('finance.transfer.amountRange', { limit: formatBaht(MAX_TRANSFER_SATANG) })
    );
  }

  return (
    <>
      <BankReferenceField
        control={control}
        name="bankReference"
        label={t('wallet.withdrawal.bankReference')}
        hint={t('finance.transfer.referenceHint')}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('finance.transfer.amount')}
        validateAmount={validateAmount}
      />
    </>
  );
}
