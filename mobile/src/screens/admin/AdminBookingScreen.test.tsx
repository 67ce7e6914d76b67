import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildStaffBooking, FULL_EARNING, STAFF_REVIEW } from '@test/fixtures/admin';
import { ADMIN } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { AdminBookingScreen } from './AdminBookingScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderBooking(overrides) {
  mockApi.onGet('/admin/bookings/booking-1').reply(200, buildStaffBooking(overrides));
  await renderScreen(AdminBookingScreen, { user: ADMIN, params: { bookingId: 'booking-1' } });
  await screen.findByText('Lesson price');
}

it('opens the account of a party', async () => {
  await renderBooking();

  await pressButton(/Hana/);

  expect(getLastNavigation()).toEqual({ name: 'AdminUser', params: { userId: 'learner-1' } });
});

it('opens the report that awaits a decision', async () => {
  await renderBooking({ openReportId: 'report-1' });

  await pressButton(/A report on this lesson/);

  expect(getLastNavigation()).toEqual({ name: 'ReportReview', params: { reportId: 'report-1' } });
});

it('lists only the non-zero amounts of a settlement', async () => {
  await renderBooking({ settlement: FULL_EARNING });

  expect(screen.getByText('฿540.00')).toBeOnTheScreen();
  expect(screen.queryByText('Refund to the learner’s wallet')).not.toBeOnTheScreen();
});

it('copies the reference', async () => {
  await renderBooking();

  await pressButton(/Copy booking reference/);

  expect(setStringAsync).toHaveBeenCalledWith('booking-1');
});

it('hides the review with a reason', async () => {
  mockApi.onPost('/admin/reviews/review-1/hide', { reason: 'Advertising' }).reply(204);
  await renderBooking({ review: STAFF_REVIEW });
  await pressButton('Hide review');
  await fillField('Reason', 'Advertising');

  await pressButton('Hide');

  expect(await screen.findByText('The review is hidden')).toBeOnTheScreen();
});

it('marks a hidden review instead of offering to hide it', async () => {
  await renderBooking({ review: { ...STAFF_REVIEW, hiddenAt: '2027-02-25T04:00:00Z' } });

  expect(screen.getByText('Hidden')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide review' })).not.toBeOnTheScreen();
});
