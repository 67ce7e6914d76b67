import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { ErrorNotice } from '@/components/ui/Notice';
import { useBookingQuery } from '@/hooks/bookings/useBookings';
import type { ScreenProps } from '@/navigation/types';
import { isAwaitingTransfer, PAYMENT_OUTCOMES, type PaymentOutcome } from '@/utils/payments';

import { PaymentExitButton } from './PaymentExitButton';

interface OutcomeFooterProps {
  outcome: PaymentOutcome;
  payment: PaymentDetail | undefined;
  bookingId: string | undefined;
  error: Error | null;
  isReopening: boolean;
  onReopen: () => void;
  onClaim: () => void;
}

function RebookButton({ bookingId }: Pick<OutcomeFooterProps, 'bookingId'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Payment'>['navigation']>();
  const teacherId = useBookingQuery(bookingId).data?.teacher.id;
  if (teacherId === undefined) return <PaymentExitButton bookingId={bookingId} />;
  return (
    <Button
      label={t('payment.rebook')}
      requiresNetwork
      onPress={() =>
        navigation.replace('BookingRequest', { teacherId, sourceBookingId: bookingId })
      }
    />
  );
}

export function OutcomeFooter({
  outcome,
  payment,
  bookingId,
  error,
  isReopening,
  onReopen,
  onClaim,
}: OutcomeFooterProps): ReactElement {
  const { t } = useTranslation();
  const reopenProps = { requiresNetwork: true, isLoading: isReopening, onPress: onReopen };
  const buttonsByAction = {
    exit: <PaymentExitButton bookingId={bookingId} />,
    rebook: <RebookButton bookingId={bookingId} />,
    regenerate: <Button icon="refresh" label={t('payment.regenerate')} {...reopenProps} />,
    payFromWallet: (
      <Button icon="wallet-outline" label={t('payment.payFromWallet')} {...reopenProps} />
    ),
  };

  return (
    <Footer>
      <ErrorNotice error={error} />
      <ButtonRow>
        {payment && isAwaitingTransfer(payment) && (
          <Button
            variant="secondary"
            label={t('payment.claim.open')}
            requiresNetwork
            onPress={onClaim}
          />
        )}
        {buttonsByAction[PAYMENT_OUTCOMES[outcome].action]}
      </ButtonRow>
    </Footer>
  );
}
