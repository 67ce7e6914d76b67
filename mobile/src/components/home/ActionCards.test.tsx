import { screen } from '@testing-library/react-native';

import { buildBooking } from '@test/fixtures/bookings';
import { buildOverdueBooking } from '@test/fixtures/payments';
import { mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ActionCards } from './ActionCards';

function renderCards({ unpaidBookings = [], proposals = [] }) {
  const unpaidRequests = unpaidBookings.map((booking) => ({
    booking,
    paymentDue: booking.paymentDue,
  }));
  mockApi.onGet('/me/action-items').reply(200, { unpaidRequests, proposals });
  return renderScreen(ActionCards);
}

it('says until when an overdue booking can be paid', async () => {
  await renderCards({ unpaidBookings: [buildOverdueBooking()] });

  expect(await screen.findByText('Still free, not held. Pay today by 18:40.')).toBeOnTheScreen();
});

it('opens the QR in one tap', async () => {
  await renderCards({ unpaidBookings: [buildOverdueBooking()] });

  await pressButton('Pay ฿600');

  expect(getLastNavigation()).toMatchObject({
    name: 'QrPayment',
    params: { bookingId: 'booking-1' },
  });
});

it('offers other times when the time was taken', async () => {
  await renderCards({ unpaidBookings: [buildOverdueBooking({ lessonCount: 0 })] });

  await pressButton('Other times');

  expect(getLastNavigation()).toMatchObject({ name: 'BookingRequest' });
});

it('does not ask for a payment that staff are checking', async () => {
  await renderCards({ unpaidBookings: [buildOverdueBooking({ claimedPaymentId: 'payment-1' })] });

  expect(await screen.findByText('We are checking your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay ฿600' })).toBeNull();
});

it('lists a proposal that awaits an answer', async () => {
  const pendingReschedule = { proposedBy: 'teacher', newStartAt: '2027-03-01T06:00:00Z' };

  await renderCards({ proposals: [buildBooking({ pendingReschedule })] });

  expect(await screen.findByText('Ploy proposed a new time')).toBeOnTheScreen();
});
