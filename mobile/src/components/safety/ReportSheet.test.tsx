import { screen } from '@testing-library/react-native';

import { mockApi, replyWithError } from '@test/mockApi';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { ReportSheet } from './ReportSheet';

async function renderSheet(targetKind = 'booking') {
  const onClose = jest.fn();
  await renderScreen(() => (
    <ReportSheet targetKind={targetKind} targetId="target-1" onClose={onClose} />
  ));
  return { onClose };
}

async function sendReport(category, description) {
  await pressControl('radio', category);
  await fillField('What happened?', description);
  await pressButton('Send report');
}

it('closes after sending the category and the description', async () => {
  const expectedBody = {
    targetKind: 'booking',
    targetId: 'target-1',
    category: 'no_show',
    description: 'Nobody came',
  };
  mockApi.onPost('/reports', expectedBody).reply(201);
  const { onClose } = await renderSheet();

  await sendReport('The other person did not show up', 'Nobody came');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('refuses a description of 2001 characters', async () => {
  await renderSheet();

  await sendReport('The other person did not show up', 'a'.repeat(2001));

  expect(screen.getByText('Too long. The character limit is 2000.')).toBeOnTheScreen();
});

it('offers content categories for a message', async () => {
  await renderSheet('message');

  expect(screen.getByRole('radio', { name: 'Spam or a scam' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /did not show up/ })).not.toBeOnTheScreen();
});

it('requires a category', async () => {
  await renderSheet();

  await pressButton('Send report');

  expect(screen.getByText('Choose what went wrong')).toBeOnTheScreen();
});

it('requires a description for "Something else"', async () => {
  await renderSheet();

  await sendReport('Something else', ' ');

  expect(screen.getByText('Tell us what happened')).toBeOnTheScreen();
});

it('stays open with the description after a refusal', async () => {
  mockApi.onPost('/reports').reply(replyWithError(409, 'already_reported'));
  const { onClose } = await renderSheet();

  await sendReport('Something else', 'Nobody came');

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Nobody came')).toBeOnTheScreen();
});

it('disables sending while offline', async () => {
  await renderSheet();

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});
