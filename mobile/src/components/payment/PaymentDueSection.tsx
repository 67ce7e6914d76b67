import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail, PaymentDue } from '@/api/generated';
import { PriceLine } from '@/components/booking/PriceLine';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/Switch';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { setWalletChoice, useWalletChoice } from '@/store/walletChoices';

interface PaymentDueSectionProps {
  booking: BookingDetail;
  paymentDue: PaymentDue;
}

/** The wallet switch, and how it leads to the amount of the QR. */
export function PaymentDueSection({ booking, paymentDue }: PaymentDueSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDuration, joinDetails } = useFormatters();
  const { applyWalletCredit, creditSatang, dueSatang } = useWalletChoice(paymentDue);
  const { lessonCount, transferredSatang, walletAvailableSatang } = paymentDue;
  const walletSatang = paymentDue.walletAppliedSatang + creditSatang;
  const isClaimed = paymentDue.claimedPaymentId !== null;
  const extraLearnerCount = booking.learnerCount - 1;
  const label = joinDetails(
    t('booking.price.rate', {
      duration: formatDuration(booking.durationMin * lessonCount),
      price: formatBaht(booking.pricePerHourSatang),
    }),
    extraLearnerCount > 0 && t('booking.price.extraLearners', { count: extraLearnerCount }),
    lessonCount > 1 && t('booking.weeklyLessonCount', { count: lessonCount }),
  );

  return (
    <>
      {walletAvailableSatang > 0 && !isClaimed && (
        <SwitchRow
          icon="wallet-outline"
          title={t('request.payment.useWallet')}
          subtitle={t('request.payment.walletBalance', {
            amount: formatBaht(walletAvailableSatang),
          })}
          isOn={applyWalletCredit}
          onChange={(isOn) => setWalletChoice(paymentDue, isOn)}
        />
      )}
      <Column style={styles.lines}>
        <PriceLine label={label} amountSatang={paymentDue.totalSatang} />
        <PriceLine label={t('wallet.title')} amountSatang={-walletSatang} />
        <PriceLine label={t('payment.due.transferred')} amountSatang={-transferredSatang} />
        <PriceLine
          label={t(isClaimed ? 'payment.claim.states.pending' : 'booking.price.learner.due.qr')}
          amountSatang={dueSatang}
          isTotal
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: SPACING.sm },
});
