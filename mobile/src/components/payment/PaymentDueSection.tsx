import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail, PaymentDue } from '@/api/generated';
import { PriceLine } from '@/components/booking/PriceLine';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/Switch';
import { SPACING } from '@/constants/theme';
import { useRateText } from '@/hooks/money/useRateText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { setWalletChoice, useWalletChoice } from '@/store/walletChoices';

interface PaymentDueSectionProps {
  booking: BookingDetail;
  paymentDue: PaymentDue;
}

/** The wallet switch, and how it leads to the amount of the QR. */
export function PaymentDueSection({ booking, paymentDue }: PaymentDueSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const { applyWalletCredit, creditSatang, dueSatang } = useWalletChoice(paymentDue);
  const { lessonCount, transferredSatang, walletAvailableSatang } = paymentDue;
  const walletSatang = paymentDue.walletAppliedSatang + creditSatang;
  const isClaimed = paymentDue.claimedPaymentId !== null;
  const rateText = useRateText(booking, lessonCount);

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
        <PriceLine label={rateText} amountSatang={paymentDue.totalSatang} />
        <PriceLine label={t('booking.price.learner.walletCredit')} amountSatang={-walletSatang} />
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
