import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptView, UnconfirmedPayment } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useBookingPaymentsQuery } from '@/hooks/money/useReceipts';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';
import { sumRefundSatang } from '@/utils/receipts';

interface BookingPaymentRowsProps {
  bookingId: string;
  /** Shown while there is no receipt. */
  fallback?: ReactNode;
}

function PaidRow({ receipt }: { receipt: ReceiptView }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDate, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const { reference } = receipt;
  const refundSatang = sumRefundSatang(receipt);
  return (
    <ListRow
      icon="receipt-outline"
      title={t('payment.receipt.paidOn', {
        amount: formatBaht(receipt.amountSatang),
        date: formatDate(getBangkokDate(receipt.createdAt), 'dayMonth'),
      })}
      subtitle={joinDetails(
        t(`common.paymentMethods.${receipt.paymentMethod}`),
        reference && t('payment.reference', { reference }),
        refundSatang > 0 && t('payment.receipt.refunded', { amount: formatBaht(refundSatang) }),
      )}
      trailing={
        <Text variant="control" color="accentText">
          {t('payment.receipt.title')}
        </Text>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
    />
  );
}

function UnconfirmedRow({ payment }: { payment: UnconfirmedPayment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getTitle(): string {
    if (payment.claimState === 'pending') return t('payment.claim.view');
    return t(
      payment.claimState === 'not_found' ? 'payment.claim.notFoundTitle' : 'payment.claim.title',
    );
  }

  return (
    <ListRow
      icon="qr-code-outline"
      title={getTitle()}
      onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
    />
  );
}

/** For the learner: the receipts of a booking, and a way to a transfer that is not confirmed. */
export function BookingPaymentRows({ bookingId, fallback }: BookingPaymentRowsProps): ReactElement {
  const payments = useBookingPaymentsQuery(bookingId).data;
  return (
    <>
      {!payments?.receipts.length && fallback}
      {payments?.receipts.map((receipt) => (
        <PaidRow key={receipt.id} receipt={receipt} />
      ))}
      {payments?.unconfirmedPayment && <UnconfirmedRow payment={payments.unconfirmedPayment} />}
    </>
  );
}
