import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDue } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { confirmWalletPayment, useWalletChoice } from '@/store/walletChoices';

interface PayButtonProps {
  paymentDue: PaymentDue;
  isCompact?: boolean;
}

/** Opens the QR of a request in one tap, regenerating it if it has expired. */
export function PayButton({ paymentDue, isCompact }: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const navigation = useNavigation();
  const { applyWalletCredit, creditSatang, dueSatang } = useWalletChoice(paymentDue);
  const { bookingId } = paymentDue;

  function openPayment(): void {
    navigation.navigate('QrPayment', { bookingId, applyWalletCredit });
  }

  if (dueSatang === 0) {
    // Without other credit, a late transfer that waits in the wallet covers it.
    const amount = formatBaht(creditSatang || paymentDue.transferredSatang);
    return (
      <Button
        label={t('payment.payFromWallet')}
        isCompact={isCompact}
        requiresNetwork
        onPress={() => confirmWalletPayment(amount, openPayment)}
      />
    );
  }
  return (
    <Button
      icon={isCompact ? undefined : 'qr-code-outline'}
      label={t('booking.actions.pay', { amount: formatBaht(dueSatang) })}
      isCompact={isCompact}
      requiresNetwork
      onPress={openPayment}
    />
  );
}

/** Takes the position of `PayButton` while staff check a transfer. */
export function ClaimedPaymentButton({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="receipt-outline"
      label={t('payment.claim.view')}
      onPress={() => navigation.navigate('Payment', { paymentId })}
    />
  );
}
