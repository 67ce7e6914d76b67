import { screen } from '@testing-library/react-native';

import { buildBooking } from '@test/fixtures/bookings';
import { buildReschedulePreview } from '@test/fixtures/series';
import { mockApi, replyWithError } from '@test/mockApi';
import { mockBooking, renderBookingDetail } from '@test/renderBookingDetail';
import { pressButton } from '@test/userActions';

const PROPOSAL = {
  id: 'reschedule-1',
  proposedBy: 'teacher',
  newStartAt: '2027-03-01T06:00:00Z',
  freeCancellationChange: null,
};

function renderIncomingProposal(overrides) {
  return renderBookingDetail(
    buildBooking({
      allowedActions: ['accept_reschedule', 'decline_reschedule'],
      pendingReschedule: { ...PROPOSAL, ...overrides },
    }),
  );
}

it('shows the current time beside the proposed one', async () => {
  await renderIncomingProposal();

  expect(screen.getByText('Mon 1 Mar, 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Mon 1 Mar, 13:00')).toBeOnTheScreen();
});

it('says when the move restores free cancellation', async () => {
  await renderIncomingProposal({ freeCancellationChange: 'restores' });

  expect(screen.getByText(/moving restores free cancellation/)).toBeOnTheScreen();
});

it('shows the new time after the change is accepted', async () => {
  await renderIncomingProposal();
  mockApi.onPost('/reschedules/reschedule-1/accept').reply(200, {});
  mockBooking(buildBooking({ startAt: PROPOSAL.newStartAt }));

  await pressButton('Accept change');

  expect(await screen.findByText('Mon 1 Mar, 13:00–14:00')).toBeOnTheScreen();
});

it('reports a proposed time that was taken meanwhile', async () => {
  await renderIncomingProposal();
  mockApi.onPost('/reschedules/reschedule-1/accept').reply(replyWithError(409, 'slot_taken'));

  await pressButton('Accept change');

  expect(await screen.findByText('This time was just taken')).toBeOnTheScreen();
});

it('says why a proposed time can no longer be accepted', async () => {
  const preview = buildReschedulePreview(['slot_outside_hours']);
  mockApi.onGet('/reschedules/reschedule-1/preview').reply(200, preview);

  await renderIncomingProposal();

  expect(await screen.findByText(/outside the teaching hours/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept change' })).toBeDisabled();
});

it('declines the change', async () => {
  await renderIncomingProposal();
  mockApi.onPost('/reschedules/reschedule-1/decline').reply(200, {});

  await pressButton('Keep old time');

  expect(await screen.findByText('The lesson keeps its time')).toBeOnTheScreen();
});

it('lets the proposer withdraw', async () => {
  await renderBookingDetail(
    buildBooking({
      allowedActions: ['withdraw_reschedule'],
      pendingReschedule: { ...PROPOSAL, proposedBy: 'learner' },
    }),
  );
  mockApi.onPost('/reschedules/reschedule-1/withdraw').reply(200, {});

  await pressButton('Withdraw proposal');

  expect(await screen.findByText('Proposal withdrawn')).toBeOnTheScreen();
});
