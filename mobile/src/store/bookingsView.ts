import { createAccountStore } from './accountStorage';

export type BookingsView = 'list' | 'week';

/** How a teacher sees their bookings. */
export const useBookingsViewStore = createAccountStore<{ view: BookingsView }>('bookingsView', {
  view: 'list',
});

export function setBookingsView(view: BookingsView): void {
  useBookingsViewStore.setState({ view });
}
