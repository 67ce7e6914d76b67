import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { buildScheduledLesson, buildWeek } from '@test/fixtures/agenda';
import { TEACHER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { BookingsScreen } from './BookingsScreen';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

async function renderWeek(today = { lessons: [buildScheduledLesson()] }) {
  mockApi.onGet('/bookings').reply(200, buildPage([]));
  mockApi.onGet('/me/week').reply(200, buildWeek(today));
  await renderScreen(BookingsScreen, { user: TEACHER });
  await pressControl('radio', 'Week');
}

beforeEach(() => setFontScale(1));

describeQueryStates({ route: '/me/week', render: renderWeek, loadedText: '1 lesson' });

it('is not offered to a learner', async () => {
  await renderScreen(BookingsScreen);

  expect(screen.queryByRole('radio', { name: 'Week' })).not.toBeOnTheScreen();
});

it('opens a lesson', async () => {
  await renderWeek();

  await pressButton('Hana · Fri 26 Feb, 10:00 · Paid');

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('leads from a week without hours to the editor', async () => {
  const days = buildWeek().days.map((day) => ({ ...day, workingWindows: [] }));
  mockApi.onGet('/me/week').reply(200, { days });
  await renderScreen(BookingsScreen, { user: TEACHER });
  await pressControl('radio', 'Week');

  await pressButton('Set your hours');

  expect(getLastNavigation().params).toEqual({ screen: 'Availability' });
});

it('marks the present moment once', async () => {
  await renderWeek();

  expect(screen.getAllByTestId('now-line')).toHaveLength(1);
});

it('shows the next week offline', async () => {
  await renderWeek();
  disconnectNetwork();

  await pressButton('Next week');

  expect(screen.getByText('1 Mar – 7 Mar')).toBeOnTheScreen();
  expect(screen.getByText('1 lesson')).toBeOnTheScreen();
});

it('returns to the current week', async () => {
  await renderWeek();
  await pressButton('Previous week');

  await pressButton('Today');

  expect(screen.getByText('22 Feb – 28 Feb')).toBeOnTheScreen();
});

it('blocks a free hour', async () => {
  mockApi.onPost('/me/time-off').reply(200, { availability: { rules: [], exceptions: [] } });
  await renderWeek();

  await pressButton('Block Fri 26 Feb, 12:00–13:00');
  await pressButton('Save');

  expect(listRequests('post', '/me/time-off')[0].body).toMatchObject({
    fromDate: '2027-02-26',
    toDate: '2027-02-26',
    startMin: 720,
    endMin: 780,
  });
});

it('opens a day off to remove it', async () => {
  const exceptions = [{ date: '2027-02-26', blocked: true }];
  mockApi.onGet('/me/availability').reply(200, { rules: [], exceptions });
  await renderWeek({ workingWindows: [], blockedWindows: [{ startMin: 0, endMin: 1440 }] });

  await pressButton('Time off · Fri 26 Feb');

  expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

it('is a list by day at a large text size', async () => {
  setFontScale(1.5);

  await renderWeek();

  expect(screen.getByRole('heading', { name: 'Monday 22 February' })).toBeOnTheScreen();
});

it('is a list by day for a screen reader', async () => {
  getAdapters().screenReader.subscribe.mockImplementation((listener) => listener(true));

  await renderWeek();

  expect(screen.getAllByText('Teaching hours: 10:00–14:00')).toHaveLength(7);
});
