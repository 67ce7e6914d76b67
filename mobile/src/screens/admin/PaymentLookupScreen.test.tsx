import { screen } from '@testing-library/react-native';

import { buildAdminPayment } from '@test/fixtures/payments';
import { ADMIN } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { PaymentLookupScreen } from './PaymentLookupScreen';

const ROUTE = '/admin/payments';
const CONFIRM_ROUTE = '/admin/payments/payment-1/confirm';

function renderLookup(overrides) {
  mockApi.onGet(ROUTE).reply(200, buildPage([buildAdminPayment(overrides)]));
  return renderScreen(PaymentLookupScreen, { user: ADMIN });
}

async function submitTransfer(bankReference, amount) {
  await pressButton(/JW7K2M9Q/);
  await fillField('Bank reference', bankReference);
  await fillField('Amount received in baht', amount);
  await pressButton('Confirm transfer');
}

describeQueryStates({ route: ROUTE, render: renderLookup, loadedText: 'JW7K2M9Q' });

it('says so when no payment has the typed reference', async () => {
  await renderLookup();
  mockApi.onGet(ROUTE).reply(200, buildPage([]));

  await fillField('QR or bank reference', ' KB-404 ');

  expect(await screen.findByText('No payment has this reference')).toBeOnTheScreen();
  expect(listRequests('get', ROUTE).at(-1).query).toEqual({ reference: 'KB-404' });
});

it('shows a recorded transfer instead of the form', async () => {
  const transfer = {
    bankReference: 'KB-001',
    amountSatang: 60_000,
    createdAt: '2027-02-26T02:05:00Z',
  };
  await renderLookup({ state: 'succeeded', transfers: [transfer] });

  await pressButton(/JW7K2M9Q/);

  expect(
    screen.getByText('Received ฿600.00 on Fri 26 Feb, 09:05, reference KB-001'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Bank reference')).not.toBeOnTheScreen();
});

it('sends the reference and the amount of a transfer', async () => {
  mockApi.onPost(CONFIRM_ROUTE).reply(200, buildAdminPayment({ state: 'succeeded' }));
  await renderLookup();

  await submitTransfer('KB-001', '600.50');
  await pressButton('Record');

  expect(listRequests('post', CONFIRM_ROUTE)[0].body).toEqual({
    bankReference: 'KB-001',
    amountSatang: 60_050,
  });
});

it('confirms a recorded transfer', async () => {
  mockApi.onPost(CONFIRM_ROUTE).reply(200, buildAdminPayment({ state: 'succeeded' }));
  await renderLookup();

  await submitTransfer('KB-001', '600.50');
  await pressButton('Record');

  expect(await screen.findByText('Transfer of ฿600.50 recorded')).toBeOnTheScreen();
});

it.each([
  [' ', '600', /Enter the bank’s reference/],
  ['กสิกร001', '600', /Use only Latin letters/],
  ['KB-001', '0', /Enter an amount above zero/],
])('refuses the reference %j with the amount %j', async (bankReference, amount, expectedError) => {
  await renderLookup();

  await submitTransfer(bankReference, amount);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('keeps the form when the bank reference is already used', async () => {
  mockApi.onPost(CONFIRM_ROUTE).reply(replyWithError(409, 'bank_reference_used'));
  await renderLookup();

  await submitTransfer('KB-001', '600');
  await pressButton('Record');

  expect(await screen.findByText(/already recorded/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bank reference')).toHaveDisplayValue('KB-001');
});
