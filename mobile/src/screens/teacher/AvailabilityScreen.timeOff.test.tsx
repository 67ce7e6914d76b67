import { screen } from '@testing-library/react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildIncomingRequest, buildJob } from '@test/fixtures/bookings';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, isSwitchOn, pressButton, pressControl, setSwitch } from '@test/userActions';

import { AvailabilityScreen } from './AvailabilityScreen';

const PATH = '/me/time-off';
const AVAILABILITY = { rules: [{ weekday: 0, startMin: 600, endMin: 840 }], exceptions: [] };
const HANA_LESSON = buildJob();
const LEO_LESSON = buildJob({ id: 'booking-2', learner: { id: 'learner-2', name: 'Leo' } });
const refuseChange = replyWithError(409, 'unreviewed_lessons');

function mockCoveredLessons(items) {
  mockApi.onGet(`${PATH}/preview`).reply(200, { items });
}

async function renderEditor(availability = AVAILABILITY) {
  mockApi.onGet('/me/availability').reply(200, availability);
  await renderScreen(AvailabilityScreen, { user: TEACHER });
  await screen.findByText('Every week');
}

async function reviewToday(lessons = [HANA_LESSON, LEO_LESSON]) {
  mockCoveredLessons(lessons);
  mockApi.onPost(PATH).reply(refuseChange);
  await renderEditor();
  await pressButton('Take time off');
  await pressButton('Save');
}

function acceptChanges() {
  mockApi.onPost(PATH).reply(200, { availability: AVAILABILITY, keptBookings: [] });
}

it('takes a range off with one tap on each end', async () => {
  acceptChanges();
  await renderEditor();
  await pressButton('Take time off');

  await pressControl('checkbox', 'Saturday 27 February');
  await pressButton('Next month');
  await pressControl('checkbox', 'Tuesday 2 March');
  await pressButton('Save');

  const [{ body }] = listRequests('post', PATH);
  expect(body).toEqual({ fromDate: '2027-02-27', toDate: '2027-03-02', keepBookingIds: [] });
});

it('says that a day off overrides extra hours', async () => {
  const exceptions = [{ date: '2027-02-26', blocked: false, startMin: 600, endMin: 720 }];
  await renderEditor({ ...AVAILABILITY, exceptions });

  await pressButton('Take time off');

  expect(screen.getByText(/^This overrides extra hours/)).toBeOnTheScreen();
});

it('states the refund of the ticked lessons', async () => {
  await reviewToday();

  expect(screen.getByText(/^They get ฿1,200 back/)).toBeOnTheScreen();
});

it('sends the ticked lessons, the kept ones and the message', async () => {
  await reviewToday();
  acceptChanges();
  await pressControl('checkbox', /Leo/);
  await fillField('Message to your learners', 'I have a fever');

  await pressButton('Take time off and cancel 1 lesson');

  expect(listRequests('post', PATH).at(-1).body).toEqual({
    fromDate: '2027-02-26',
    toDate: '2027-02-26',
    cancelBookingIds: ['booking-1'],
    keepBookingIds: ['booking-2'],
    message: 'I have a fever',
  });
});

it('keeps every lesson with one tap', async () => {
  await reviewToday();

  await pressButton('Keep all');

  expect(screen.getByRole('button', { name: 'Save without cancelling' })).toBeOnTheScreen();
});

it('shows a lesson booked meanwhile first, and keeps the message', async () => {
  await reviewToday([LEO_LESSON]);
  await fillField('Message to your learners', 'I have a fever');
  mockCoveredLessons([LEO_LESSON, buildIncomingRequest()]);

  await pressButton('Take time off and cancel 1 lesson');

  expect(screen.getByText(/^Your bookings just changed/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Hana.*New/);
  expect(screen.getByDisplayValue('I have a fever')).toBeOnTheScreen();
});

it('drops a lesson that its learner cancels meanwhile', async () => {
  await reviewToday();
  await openSocket();
  mockCoveredLessons([HANA_LESSON]);

  await emitDataChange('bookings');

  expect(await screen.findByText('Take time off and cancel 1 lesson')).toBeOnTheScreen();
});

it('does not tick a lesson that is booked meanwhile', async () => {
  await reviewToday([HANA_LESSON]);
  await openSocket();
  mockCoveredLessons([LEO_LESSON]);

  await emitDataChange('bookings');

  expect(await screen.findByText('Save without cancelling')).toBeOnTheScreen();
});

it('refuses a message over the limit', async () => {
  await reviewToday();

  await fillField('Message to your learners', 'a'.repeat(501));

  expect(screen.getByRole('button', { name: /cancel 2 lessons/ })).toBeDisabled();
});

it('lists the lessons of a weekday before it is switched off', async () => {
  mockApi.onPut('/me/availability').reply(refuseChange);
  mockApi.onPost('/me/availability/preview').reply(200, { items: [HANA_LESSON] });
  await renderEditor();

  setSwitch('Monday', false);
  await screen.findByText('Save and cancel 1 lesson');
  await pressButton('Close');

  expect(isSwitchOn('Monday')).toBe(true);
  expect(screen.queryByText('Monday is switched off')).not.toBeOnTheScreen();
});
