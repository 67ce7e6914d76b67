import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openBookingPayment } from '@/api/generated';
import { PaymentFlow } from '@/components/payment/PaymentFlow';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useBookingQuery } from '@/hooks/useBookings';
import type { ScreenProps } from '@/navigation/types';

export function QrPaymentScreen({ navigation, route }: ScreenProps<'QrPayment'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const teacherId = useBookingQuery(bookingId).data?.teacher.id;

  function openBooking(): void {
    navigation.popTo('BookingDetail', { bookingId });
  }

  function openPrefilledRequest(): void {
    if (teacherId) navigation.replace('BookingRequest', { teacherId, sourceBookingId: bookingId });
    else openBooking();
  }

  return (
    <Screen>
      <Header title={t('payment.title')} />
      <PaymentFlow
        key={bookingId}
        requestPayment={() => openBookingPayment({ path: { bookingId } })}
        exitButton={<Button label={t('payment.viewBooking')} onPress={openBooking} />}
        rebookButton={
          <Button label={t('payment.rebook')} requiresNetwork onPress={openPrefilledRequest} />
        }
      />
    </Screen>
  );
}
