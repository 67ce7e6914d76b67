import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { confirmWalletPayment } from '@/store/walletChoices';

interface WalletCreditButtonProps {
  bookingId: string | undefined;
  onConfirm: () => void;
}

/** Spends wallet credit on an open QR. Renders nothing without credit. */
export function WalletCreditButton({
  bookingId,
  onConfirm,
}: WalletCreditButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const paymentDue = useBookingQuery(bookingId).data?.paymentDue;
  if (!paymentDue || paymentDue.walletAvailableSatang === 0) return null;

  const amount = formatBaht(paymentDue.dueWithoutWalletSatang - paymentDue.dueWithWalletSatang);
  return (
    <Button
      variant="link"
      icon="wallet-outline"
      label={t('payment.due.useAmount', { amount })}
      isCompact
      requiresNetwork
      onPress={() => confirmWalletPayment(amount, onConfirm)}
    />
  );
}
