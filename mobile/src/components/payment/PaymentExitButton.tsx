import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/navigation/types';

/** `bookingId` is undefined for a fee payment. */
export function PaymentExitButton({ bookingId }: { bookingId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Payment'>['navigation']>();
  if (bookingId === undefined) {
    return <Button label={t('common.actions.done')} onPress={navigation.goBack} />;
  }
  return (
    <Button
      label={t('payment.viewBooking')}
      onPress={() => navigation.popTo('BookingDetail', { bookingId })}
    />
  );
}
