import { screen, userEvent } from '@testing-library/react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildBooking } from '@test/fixtures/bookings';
import { buildReschedulePreview } from '@test/fixtures/series';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { chooseMenuItem, mockBooking, renderBookingDetail } from '@test/renderBookingDetail';
import { advanceTime, disconnectNetwork } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const PROPOSALS_PATH = '/bookings/booking-1/reschedules';

function mockMondaySlots(startTimes) {
  mockApi
    .onGet('/teachers/teacher-1/slots')
    .reply(200, { days: [{ date: '2027-03-01', startTimes }] });
}

function mockPreview(obstacle, overrides) {
  mockApi
    .onGet('/bookings/booking-1/reschedule-preview')
    .reply(200, buildReschedulePreview([obstacle], overrides));
}

async function chooseNewTime(previewOverrides) {
  mockMondaySlots(['2027-03-01T06:00:00Z']);
  mockPreview(null, previewOverrides);
  await renderBookingDetail(buildBooking());
  await chooseMenuItem('Propose a new time');
  await userEvent.press(await screen.findByText('13:00'));
}

function findProposeButton() {
  return screen.findByRole('button', { name: 'Propose Mon 1 Mar, 13:00', disabled: false });
}

it('proposes the chosen time', async () => {
  mockApi
    .onPost(PROPOSALS_PATH, {
      newStartAt: '2027-03-01T06:00:00Z',
      includeFollowing: false,
      expectedBookingIds: ['booking-1'],
    })
    .reply(201, {});
  await chooseNewTime();

  await userEvent.press(await findProposeButton());

  expect(await screen.findByText('Proposal sent to Ploy')).toBeOnTheScreen();
});

it("asks for a calendar in which the booking's own time counts as free", async () => {
  await chooseNewTime();

  expect(listRequests('get', '/teachers/teacher-1/slots')[0].query.bookingId).toBe('booking-1');
});

it('disables the proposal while offline', async () => {
  await chooseNewTime();
  const button = await findProposeButton();

  disconnectNetwork();

  expect(button).toBeDisabled();
});

it('warns before proposing a time that ends free cancellation', async () => {
  await chooseNewTime({ freeCancellationChange: 'ends' });

  expect(await screen.findByText(/moving ends free cancellation/)).toBeOnTheScreen();
});

it("warns of the learner's other lesson at the new time", async () => {
  await chooseNewTime({ overlaps: [buildBooking({ subject: 'guitar' })] });

  expect(await screen.findByText(/You also have Guitar with Ploy/)).toBeOnTheScreen();
});

it('refreshes the grid and asks for another time when the time was just taken', async () => {
  await chooseNewTime();
  mockApi.onPost(PROPOSALS_PATH).reply(replyWithError(409, 'slot_taken'));
  mockMondaySlots(['2027-03-01T04:30:00Z']);
  mockPreview('slot_taken');

  await userEvent.press(await findProposeButton());

  expect(await screen.findByText('11:30')).toBeOnTheScreen();
  expect(screen.getByText('This time was just taken')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
});

it('says why a refresh of the calendar takes the chosen time away', async () => {
  await chooseNewTime();
  mockMondaySlots(['2027-03-01T04:30:00Z']);
  mockPreview('slot_outside_hours');

  await advanceTime(60_000);

  expect(await screen.findByText(/outside the teaching hours/)).toBeOnTheScreen();
});

it('opens from the button below the price', async () => {
  mockMondaySlots(['2027-03-01T06:00:00Z']);
  await renderBookingDetail(buildBooking());

  await pressButton('Propose new time');

  expect(screen.getByRole('heading', { name: 'Propose a new time' })).toBeOnTheScreen();
});

it('closes when the teacher sets off', async () => {
  await chooseNewTime();
  await openSocket();
  mockBooking(buildBooking({ status: 'travelling', allowedActions: ['cancel'] }));

  await emitDataChange('bookings');
  await screen.findByText('Ploy is on the way');

  expect(screen.queryByText('Propose a new time')).not.toBeOnTheScreen();
});
