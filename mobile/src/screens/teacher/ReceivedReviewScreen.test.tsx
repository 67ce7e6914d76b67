import { screen } from '@testing-library/react-native';

import { buildReview } from '@test/fixtures/teachers';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ReceivedReviewScreen } from './ReceivedReviewScreen';

const ROUTE = '/bookings/booking-1/received-review';

function renderReview(review = buildReview({ text: 'Very patient.' })) {
  mockApi.onGet(ROUTE).reply(200, { review });
  return renderScreen(ReceivedReviewScreen, { user: TEACHER, params: { bookingId: 'booking-1' } });
}

describeQueryStates({ route: ROUTE, render: renderReview, loadedText: 'Very patient.' });

it('opens the reviewed booking', async () => {
  await renderReview();

  await pressButton('View booking');

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('says that a hidden review was removed', async () => {
  await renderReview(null);

  expect(await screen.findByText('This review was removed')).toBeOnTheScreen();
});
