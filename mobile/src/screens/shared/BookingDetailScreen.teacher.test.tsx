import { screen } from '@testing-library/react-native';

import { buildAgendaRequest } from '@test/fixtures/agenda';
import { buildIncomingRequest, buildJob, buildSeries } from '@test/fixtures/bookings';
import { listRequests, mockApi } from '@test/mockApi';
import { renderBookingDetail } from '@test/renderBookingDetail';
import { mockAgenda } from '@test/renderDashboard';
import { pressButton } from '@test/userActions';

it('offers only the free dates of a weekly request', async () => {
  const series = buildSeries({
    lessons: [
      { id: 'booking-1', status: 'requested', startAt: '2027-03-01T10:00+07:00' },
      { id: 'booking-2', status: 'requested', startAt: '2027-03-08T10:00+07:00' },
    ],
    unconfirmedCount: 2,
    unconfirmedTotalSatang: 120_000,
    unconfirmedEarningSatang: 108_000,
  });
  const takenStartTimes = ['2027-03-08T10:00+07:00'];
  mockAgenda({ requests: [buildAgendaRequest({ lessonCount: 2, takenStartTimes })] });

  await renderBookingDetail(buildIncomingRequest({ series }));

  expect(await screen.findByRole('button', { name: 'Accept 1 of 2' })).toBeOnTheScreen();
  expect(screen.getByText('฿540')).toBeOnTheScreen();
});

it('offers no Accept for a time that is no longer free', async () => {
  mockAgenda({ requests: [buildAgendaRequest({ freeLessonCount: 0 })] });

  await renderBookingDetail(buildIncomingRequest());

  expect(await screen.findByText('You are no longer free then')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

it('gives the distance to the lesson after a request', async () => {
  const toNext = { neighbourStartAt: '2027-03-01T13:00+07:00', distanceKm: 18, isTight: false };
  mockAgenda({ requests: [buildAgendaRequest({ travel: { toNext, tightDateCount: 0 } })] });

  await renderBookingDetail(buildIncomingRequest());

  expect(await screen.findByText('18 km to your 13:00 lesson')).toBeOnTheScreen();
});

it('gives the travel at a proposed time', async () => {
  const newStartAt = '2027-03-02T10:00+07:00';
  const booking = buildJob({
    pendingReschedule: { id: 'proposal-1', proposedBy: 'learner', newStartAt, lessonCount: 1 },
  });
  const toNext = { neighbourStartAt: '2027-03-02T13:00+07:00', distanceKm: 18, isTight: false };
  mockAgenda({ proposals: [{ booking, travel: { toNext, tightDateCount: 0 } }] });

  await renderBookingDetail(booking);

  expect(await screen.findByText('18 km to your 13:00 lesson')).toBeOnTheScreen();
});

it('takes every remaining step of a lesson that is over', async () => {
  const path = '/bookings/booking-1/advance';
  const booking = buildJob({ startAt: '2027-02-25T10:00+07:00', endAt: '2027-02-25T11:00+07:00' });
  mockApi.onPost(path).reply(200, booking);
  await renderBookingDetail(booking);

  await pressButton('Finish the lesson');
  await pressButton('Yes, finish');

  const statuses = listRequests('post', path).map(({ body }) => body.targetStatus);
  expect(statuses).toEqual(['travelling', 'arrived', 'teaching', 'completed']);
});

it('shows the fee on the half that a late cancellation retains', async () => {
  await renderBookingDetail(
    buildJob({ status: 'cancelled', refundedSatang: 30_000, earningSatang: 27_000 }),
  );

  expect(screen.getByText('−฿30')).toBeOnTheScreen();
});
