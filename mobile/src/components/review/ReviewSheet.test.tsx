import { screen, userEvent } from '@testing-library/react-native';

import { buildReview } from '@test/fixtures/teachers';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { ReviewSheet } from './ReviewSheet';

const REVIEW_PATH = '/bookings/booking-1/review';
const TEXT_LABEL = 'Your review (optional)';
const SAVED_REVIEW = buildReview({ editableUntil: '2027-03-03T18:00:00+07:00' });

function renderSheet(allowedAction) {
  const booking = { id: 'booking-1', teacher: TEACHER, allowedActions: [allowedAction] };
  return renderScreen(() => <ReviewSheet booking={booking} onClose={jest.fn()} />);
}

async function submitReview(text) {
  await pressControl('radio', '4 stars');
  await userEvent.paste(screen.getByLabelText(TEXT_LABEL), text);
  await pressButton('Send review');
}

it('sends the stars and the text', async () => {
  mockApi.onPut(REVIEW_PATH).reply(200, SAVED_REVIEW);
  await renderSheet('review');

  await submitReview('Clear explanations.');

  expect(listRequests('put', REVIEW_PATH)[0].body).toEqual({
    stars: 4,
    text: 'Clear explanations.',
  });
});

it('requires a rating', async () => {
  await renderSheet('review');

  await pressButton('Send review');

  expect(screen.getByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
});

it('refuses a text of 1001 characters', async () => {
  await renderSheet('review');

  await submitReview('a'.repeat(1001));

  expect(screen.getByText('Too long. The character limit is 1000.')).toBeOnTheScreen();
});

it('keeps the text after a failed save', async () => {
  mockApi.onPut(REVIEW_PATH).reply(replyWithError(500, 'internal_error'));
  await renderSheet('review');

  await submitReview('Very patient.');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Very patient.');
});

it('asks before discarding a rating', async () => {
  await renderSheet('review');
  await pressControl('radio', '5 stars');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables sending while offline', async () => {
  await renderSheet('review');

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Send review' })).toBeDisabled();
});

it('keeps the saved text when only the stars are edited', async () => {
  mockApi.onGet(REVIEW_PATH).reply(200, SAVED_REVIEW);
  mockApi.onPut(REVIEW_PATH).reply(200, SAVED_REVIEW);
  await renderSheet('edit_review');
  await pressControl('radio', '5 stars');

  await pressButton('Save review');

  expect(listRequests('put', REVIEW_PATH)[0].body).toEqual({
    stars: 5,
    text: 'Clear explanations.',
  });
});

it('states the deadline for editing', async () => {
  mockApi.onGet(REVIEW_PATH).reply(200, SAVED_REVIEW);

  await renderSheet('edit_review');

  expect(await screen.findByText('You can edit this until Wed 3 Mar, 18:00')).toBeOnTheScreen();
});

it('disables saving until the saved review has loaded', async () => {
  mockApi.onGet(REVIEW_PATH).reply(replyNever);

  await renderSheet('edit_review');

  expect(screen.getByRole('button', { name: 'Save review' })).toBeDisabled();
});
