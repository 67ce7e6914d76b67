import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletTxnItem, WalletTxnReason } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createEnumTable } from '@/constants/enumTable';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

import { AmountRow } from './AmountRow';

interface TransactionRowProps {
  transaction: WalletTxnItem;
  onPress: () => void;
}

const REASON_ICONS = createEnumTable<WalletTxnReason, IconName>({
  unknown: 'swap-vertical',
  lesson_payment: 'musical-notes-outline',
  lesson_refund: 'arrow-undo-outline',
  late_payment: 'arrow-undo-outline',
  partial_payment: 'arrow-undo-outline',
  surplus_payment: 'arrow-undo-outline',
  refund_reversal: 'swap-horizontal-outline',
  lesson_earning: 'musical-notes-outline',
  cancellation_earning: 'calendar-clear-outline',
  earning_reversal: 'swap-horizontal-outline',
  cash_collected: 'cash-outline',
  cash_reversal: 'swap-horizontal-outline',
  withdrawal: 'business-outline',
  withdrawal_return: 'arrow-undo-outline',
  debt_settlement: 'qr-code-outline',
});

/** An earning is shown net of the cash that the teacher kept. */
export function TransactionRow({ transaction, onPress }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDate, formatLessonTitle, formatSignedBaht, joinDetails } =
    useFormatters();
  const { reason, cashSatang, booking, withdrawal, createdAt } = transaction;
  const amountSatang = transaction.amountSatang - cashSatang;
  const isCredit = amountSatang > 0;
  const postingDate = getBangkokDate(createdAt);
  const lessonDate = booking && getBangkokDate(booking.startAt);
  const details = joinDetails(
    booking && formatLessonTitle(booking.subject, booking.otherUser),
    cashSatang > 0 && t('wallet.inCash', { amount: formatBaht(cashSatang) }),
    withdrawal &&
      t('wallet.maskedAccount', {
        bank: t(`wallet.banks.${withdrawal.bankCode}`),
        digits: withdrawal.accountLastDigits,
      }),
    withdrawal && !isCredit && t(`wallet.withdrawal.states.${withdrawal.state}`),
    formatDate(postingDate, 'dayMonth'),
  );

  function getTitle(): string {
    if (cashSatang > 0 && !isCredit) return t('wallet.cashFee');
    if (cashSatang < 0 && isCredit) return t('wallet.cashFeeReturned');
    return t(`wallet.reasons.${reason}`);
  }

  const row = (
    <AmountRow
      leading={
        <IconCircle icon={cashSatang > 0 ? 'cash-outline' : REASON_ICONS[reason]} tone="neutral" />
      }
      title={getTitle()}
      amount={formatSignedBaht(amountSatang)}
      amountColor={isCredit ? 'success' : 'text'}
    >
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
      {lessonDate && lessonDate !== postingDate && (
        <Text variant="caption" color="textSecondary">
          {t('wallet.lessonDate', { date: formatDate(lessonDate, 'dayMonth') })}
        </Text>
      )}
    </AmountRow>
  );

  return booking || withdrawal ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
