import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';

interface BookAgainButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isCompact'
> {
  booking: BookingListItem;
}

export function BookAgainButton({ booking, ...buttonProps }: BookAgainButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPrefilledRequest(): void {
    navigation.navigate('BookingRequest', {
      teacherId: booking.teacher.id,
      sourceBookingId: booking.id,
    });
  }

  return (
    <Button
      icon="repeat"
      label={t(booking.isPaymentOverdue ? 'payment.rebook' : 'booking.actions.bookAgain')}
      requiresNetwork
      onPress={openPrefilledRequest}
      {...buttonProps}
    />
  );
}
