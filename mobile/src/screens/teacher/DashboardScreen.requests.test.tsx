import { screen } from '@testing-library/react-native';

import { buildAgendaRequest, buildScheduledLesson } from '@test/fixtures/agenda';
import { buildIncomingRequest, buildJob } from '@test/fixtures/bookings';
import { mockApi, replyWithError } from '@test/mockApi';
import { mockAgenda, renderDashboard } from '@test/renderDashboard';
import { getLastNavigation } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const REQUEST = buildAgendaRequest();
const PROPOSAL = {
  booking: buildJob({
    id: 'booking-2',
    startAt: '2027-02-26T15:00+07:00',
    pendingReschedule: { id: 'proposal-1', newStartAt: '2027-02-26T11:30+07:00', lessonCount: 1 },
  }),
  expiresAt: '2027-02-26T11:30+07:00',
  travel: REQUEST.travel,
};

it('puts the requests above the next lesson', async () => {
  await renderDashboard({ jobs: [buildScheduledLesson()], requests: [REQUEST] });

  expect(screen.getAllByText(/^Requests|^Next/)[0]).toHaveTextContent('Requests (1)');
});

it('puts a proposal above a request that has more time left', async () => {
  await renderDashboard({ requests: [REQUEST], proposals: [PROPOSAL] });

  const deadlines = screen.getAllByText(/^Reply within/).map(({ props }) => props.children);
  expect(deadlines).toEqual(['Reply within 2 h', 'Reply within 6 h']);
});

it('opens the booking of a proposal to answer it', async () => {
  await renderDashboard({ proposals: [PROPOSAL] });

  await pressButton('Answer');

  expect(getLastNavigation().params).toEqual({ bookingId: 'booking-2' });
});

it('shows more than two requests on demand', async () => {
  const requests = ['a', 'b', 'c', 'd'].map((id) =>
    buildAgendaRequest({ booking: buildIncomingRequest({ id }) }),
  );
  await renderDashboard({ requests });

  await pressButton('Show all 4');

  expect(screen.getAllByRole('button', { name: 'Accept' })).toHaveLength(4);
});

it('shows a series as one request with its total earning', async () => {
  await renderDashboard({ requests: [buildAgendaRequest({ lessonCount: 4, freeLessonCount: 4 })] });

  expect(screen.getByText(/You earn ฿2,160/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept all 4' })).toBeOnTheScreen();
});

it('counts only the dates of a series that are still free', async () => {
  const takenStartTimes = ['2027-03-08T10:00+07:00'];
  const request = buildAgendaRequest({ lessonCount: 4, freeLessonCount: 3, takenStartTimes });

  await renderDashboard({ requests: [request] });

  expect(screen.getByText('You are not free on 8 Mar')).toBeOnTheScreen();
  expect(screen.getByText(/You earn ฿1,620/)).toBeOnTheScreen();
});

it('warns of a request for the time of another', async () => {
  await renderDashboard({ requests: [buildAgendaRequest({ overlapsOtherRequest: true })] });

  expect(screen.getByText('Clashes with another request')).toBeOnTheScreen();
});

it.each([
  [1, 'On 15 Mar only'],
  [2, 'On 2 of the dates, from 15 Mar'],
])('describes tight travel on %d of a series as "%s"', async (tightDateCount, expectedText) => {
  const toNext = { neighbourStartAt: '2027-03-15T11:30+07:00', distanceKm: 18, gapMin: 30 };
  const travel = { toNext: { ...toNext, isTight: true }, tightDateCount };

  await renderDashboard({ requests: [buildAgendaRequest({ lessonCount: 4, travel })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Can no longer be accepted', { booking: buildIncomingRequest({ allowedActions: ['decline'] }) }],
  ['You are no longer free then', { freeLessonCount: 0 }],
])('says "%s" instead of offering Accept', async (expectedText, overrides) => {
  await renderDashboard({ requests: [buildAgendaRequest(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

it.each([
  [{ learnerCount: 3 }, '3 learners · 2 km'],
  [{ paymentMethod: 'cash' }, 'Cash · 2 km'],
])('marks a request with %j as "%s"', async (overrides, expectedText) => {
  const request = buildAgendaRequest({
    booking: buildIncomingRequest({ distanceKm: 2, ...overrides }),
  });

  await renderDashboard({ requests: [request] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('removes a request that is declined after confirmation', async () => {
  await renderDashboard({ requests: [REQUEST] });
  mockApi
    .onPost('/bookings/booking-1/decline')
    .reply(200, buildIncomingRequest({ status: 'declined' }));
  mockAgenda({ requests: [] });

  await pressButton('Decline');
  await pressButton('Yes, decline');

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('reports a time that was taken before the acceptance', async () => {
  await renderDashboard({ requests: [REQUEST] });
  mockApi.onPost('/bookings/booking-1/accept').reply(replyWithError(409, 'slot_taken'));

  await pressButton('Accept');

  expect(await screen.findByText('This time was just taken')).toBeOnTheScreen();
});
