import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingList } from '@/components/booking/BookingList';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { BookingsViewToggle } from '@/components/week/BookingsViewToggle';
import { WeekView } from '@/components/week/WeekView';
import { useAppMode } from '@/hooks/account/useAppMode';
import { useBookingsViewStore } from '@/store/bookingsView';

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isTeaching = useAppMode() === 'teaching';
  const showsWeek = useBookingsViewStore(({ view }) => view === 'week') && isTeaching;

  return (
    <Screen>
      <TabHeader title={t('booking.list.title')} trailing={isTeaching && <BookingsViewToggle />} />
      {showsWeek ? <WeekView /> : <BookingList role={isTeaching ? 'teacher' : 'learner'} />}
    </Screen>
  );
}
