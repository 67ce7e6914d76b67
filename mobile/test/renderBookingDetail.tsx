import { screen } from '@testing-library/react-native';

import { BookingDetailScreen } from '@/screens/shared/BookingDetailScreen';

import { mockApi } from './mockApi';
import { renderScreen } from './renderScreen';
import { pressButton } from './userActions';

export function mockBooking(booking) {
  mockApi.onGet(`/bookings/${booking.id}`).reply(200, booking);
}

export async function renderBookingDetail(booking) {
  mockBooking(booking);
  await renderScreen(BookingDetailScreen, {
    params: { bookingId: booking.id },
    user: booking[booking.viewerRole],
  });
  await screen.findByRole('button', { name: 'More options' });
}

export async function chooseMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
}
