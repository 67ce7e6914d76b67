import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBookingStage, getOtherParty, isActionAllowed } from '@/utils/bookings';

import { AddToCalendarRow } from './AddToCalendarRow';
import { BookingReferenceRow } from './BookingReferenceRow';

export type BookingMenuItem = 'reschedule' | 'report' | 'safety' | 'cancelLesson' | 'cancelSeries';

interface BookingMenuSheetProps {
  booking: BookingDetail;
  onSelect: (item: BookingMenuItem) => void;
  onClose: () => void;
}

export function BookingMenuSheet({
  booking,
  onSelect,
  onClose,
}: BookingMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonTitle, getFirstName } = useFormatters();
  const navigation = useNavigation();
  return (
    <Sheet
      title={formatLessonTitle(booking.subject, getOtherParty(booking))}
      subtitle={formatDateTime(booking.startAt)}
      onClose={onClose}
    >
      {isActionAllowed(booking, 'propose_reschedule') && (
        <ListRow
          icon="time-outline"
          title={t('booking.reschedule.title')}
          requiresNetwork
          onPress={() => onSelect('reschedule')}
        />
      )}
      {getBookingStage(booking) === 'confirmed' && (
        <AddToCalendarRow booking={booking} onPress={onClose} />
      )}
      {isActionAllowed(booking, 'book_again') && (
        <ListRow
          icon="repeat"
          title={t('booking.actions.bookAgain')}
          requiresNetwork
          onPress={() =>
            navigation.navigate('BookingRequest', {
              teacherId: booking.teacherId,
              sourceBookingId: booking.id,
            })
          }
        />
      )}
      <ListRow
        icon="help-circle-outline"
        title={t('booking.menu.help')}
        onPress={() => navigation.navigate('Help')}
      />
      <BookingReferenceRow bookingId={booking.id} />
      {isActionAllowed(booking, 'report_problem') && (
        <ListRow
          icon="flag-outline"
          title={t('booking.menu.report')}
          requiresNetwork
          onPress={() => onSelect('report')}
        />
      )}
      <ListRow
        icon="shield-outline"
        title={t('safety.user.menu', { name: getFirstName(getOtherParty(booking)) })}
        requiresNetwork
        onPress={() => onSelect('safety')}
      />
      {isActionAllowed(booking, 'cancel') && (
        <ListRow
          icon="close-circle-outline"
          title={t('booking.menu.cancelLesson')}
          isDestructive
          requiresNetwork
          onPress={() => onSelect('cancelLesson')}
        />
      )}
      {isActionAllowed(booking, 'cancel_series') && (
        <ListRow
          icon="stop-circle-outline"
          title={t('booking.menu.cancelSeries')}
          isDestructive
          requiresNetwork
          onPress={() => onSelect('cancelSeries')}
        />
      )}
    </Sheet>
  );
}
