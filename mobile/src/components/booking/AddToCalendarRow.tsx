import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import { showError } from '@/api/errors';
import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { openPhoneSettings } from '@/store/phoneSettings';
import { showSnackbar } from '@/store/snackbar';
import { getOtherParty } from '@/utils/bookings';

interface AddToCalendarRowProps {
  booking: BookingDetail;
  onPress: () => void;
}

export function AddToCalendarRow({ booking, onPress }: AddToCalendarRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLessonTitle } = useFormatters();

  async function addToCalendar(): Promise<void> {
    const { calendar } = getAdapters();
    if (!(await calendar.requestPermission())) {
      showSnackbar(t('booking.menu.calendarDenied'), {
        label: t('common.actions.openSettings'),
        onPress: openPhoneSettings,
      });
      return;
    }
    // A teacher may see the address only until the booking is final, and an event outlasts that.
    const address = booking.viewerRole === 'learner' ? booking.address : null;
    await calendar.openEventEditor({
      title: formatLessonTitle(booking.subject, getOtherParty(booking)),
      startDate: new Date(booking.startAt),
      endDate: new Date(booking.endAt),
      location: address ?? undefined,
    });
  }

  function handlePress(): void {
    onPress();
    addToCalendar().catch(showError);
  }

  return (
    <ListRow
      icon="calendar-outline"
      title={t('booking.menu.addToCalendar')}
      onPress={handlePress}
    />
  );
}
