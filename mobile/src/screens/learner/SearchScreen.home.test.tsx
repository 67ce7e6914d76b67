import { screen } from '@testing-library/react-native';

import { replaceSearchFilters } from '@/store/searchFilters';
import { startSession } from '@/store/session';
import { buildRegularTeacher, buildSeriesLesson } from '@test/fixtures/series';
import { buildTranslation } from '@test/fixtures/translations';
import { LEARNER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { getLastNavigation } from '@test/renderScreen';
import { renderSearch, waitForSearch } from '@test/search';
import { pressButton, pressControl } from '@test/userActions';

async function renderHome(...regularTeachers) {
  mockApi.onGet('/me/teachers').reply(200, buildPage(regularTeachers));
  await renderSearch();
}

it('shows a newcomer only the results', async () => {
  await renderHome();

  expect(screen.queryByText('Your teachers')).not.toBeOnTheScreen();
});

it('shows the next lesson and what to practise', async () => {
  const practice = { practiceText: 'สเกล', practiceTranslation: buildTranslation('Scales') };

  await renderHome(buildRegularTeacher(practice));

  expect(screen.getByRole('button', { name: /Piano with Ploy/ })).toHaveTextContent(
    /Mon 1 Mar, 10:00.*Mint · 3 lessons left.*Scales/,
  );
});

it('says that there is nothing to practise yet', async () => {
  await renderHome(buildRegularTeacher());

  expect(screen.getByText('No practice notes yet')).toBeOnTheScreen();
});

it('loads each series for the offline copy', async () => {
  await renderHome(buildRegularTeacher());

  expect(listRequests('get', '/bookings/booking-1/series')).toHaveLength(1);
});

it('gives way to a search', async () => {
  await renderHome(buildRegularTeacher());

  await pressControl('checkbox', 'Guitar');
  await waitForSearch();

  expect(screen.queryByText('Your teachers')).not.toBeOnTheScreen();
});

it('gives way to a new filter', async () => {
  await renderHome(buildRegularTeacher());
  await pressButton('Filters');
  await pressControl('radio', 'Rated 4 or higher');

  await pressButton('Show teachers');

  expect(screen.queryByText('Your teachers')).not.toBeOnTheScreen();
});

it('is shown with the filters of an earlier launch', async () => {
  await startSession({ token: 'test-token', user: LEARNER });
  replaceSearchFilters({ radiusKm: 10, minRating: 4 });

  await renderHome(buildRegularTeacher());

  expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
  expect(screen.getByText('Your teachers')).toBeOnTheScreen();
});

it.each([
  ['paid', 'Series'],
  ['travelling', 'BookingDetail'],
])('opens a %s weekly lesson in %s', async (status, expectedName) => {
  const { booking } = buildSeriesLesson(1, { booking: { status } });
  await renderHome(buildRegularTeacher({ booking }));

  await pressButton(/Piano with Ploy/);

  expect(getLastNavigation()).toEqual({ name: expectedName, params: { bookingId: 'booking-1' } });
});

it('offers the next term of an ending series', async () => {
  await renderHome(buildRegularTeacher({ continuedStartAt: '2027-03-01T03:00:00Z' }));

  await pressButton('Continue on Mondays');

  expect(getLastNavigation().name).toBe('ContinueLessons');
});
