import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptView } from '@/api/generated';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AmountRow } from '@/components/wallet/AmountRow';
import { PAYMENT_METHOD_ICONS } from '@/constants/paymentMethods';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';
import { sumRefundSatang } from '@/utils/receipts';

export function ReceiptRow({ receipt }: { receipt: ReceiptView }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatExactBaht, formatLessonTitle, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const { subject, teacher, lessons, paymentMethod } = receipt;
  const refundSatang = sumRefundSatang(receipt);

  return (
    <Touchable onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}>
      <AmountRow
        leading={<IconCircle icon={PAYMENT_METHOD_ICONS[paymentMethod]} tone="neutral" />}
        title={
          subject && teacher
            ? formatLessonTitle(subject, teacher)
            : t('wallet.reasons.debt_settlement')
        }
        amount={formatExactBaht(receipt.amountSatang)}
      >
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t(`common.paymentMethods.${paymentMethod}`),
            lessons.length > 1 && t('booking.weeklyLessonCount', { count: lessons.length }),
            formatDate(getBangkokDate(receipt.createdAt), 'dayMonth'),
          )}
        </Text>
        {refundSatang > 0 && (
          <Text variant="caption" color="success">
            {t('payment.receipt.refunded', { amount: formatExactBaht(refundSatang) })}
          </Text>
        )}
      </AmountRow>
    </Touchable>
  );
}
