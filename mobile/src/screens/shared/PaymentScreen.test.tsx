import { screen } from '@testing-library/react-native';

import { buildClaim, buildPayment } from '@test/fixtures/payments';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { PaymentScreen } from './PaymentScreen';

const CLAIM_ROUTE = '/payments/payment-1/claim';
const EXPIRED_PAYMENT = { state: 'expired', canRegenerate: true };

function renderPayment(overrides) {
  mockApi.onGet('/payments/payment-1').reply(200, buildPayment(overrides));
  return renderScreen(PaymentScreen, { params: { paymentId: 'payment-1' } });
}

it.each([
  ['pending', {}],
  ['expired', EXPIRED_PAYMENT],
])('asks staff to check a %s payment without a slip', async (_state, overrides) => {
  await renderPayment(overrides);
  mockApi.onPut(CLAIM_ROUTE).reply(200, buildPayment({ ...overrides, claim: buildClaim() }));

  await pressButton('I have paid');
  await pressButton('Check my payment');

  expect(await screen.findByText('We are checking your payment')).toBeOnTheScreen();
});

it('keeps the sheet open and names the cause when the claim is refused', async () => {
  await renderPayment();
  mockApi.onPut(CLAIM_ROUTE).reply(replyWithError(422, 'payment_claim_limit'));

  await pressButton('I have paid');
  await pressButton('Check my payment');

  expect(await screen.findByText(/too many payment checks/)).toBeOnTheScreen();
});

it('offers no new QR during the check', async () => {
  await renderPayment({ ...EXPIRED_PAYMENT, claim: buildClaim() });

  await screen.findByText('We are checking your payment');

  expect(screen.queryByRole('button', { name: 'Regenerate QR' })).toBeNull();
});

it('returns to the QR when the claim is withdrawn', async () => {
  await renderPayment({ claim: buildClaim() });
  mockApi.onDelete(CLAIM_ROUTE).reply(200, buildPayment());

  await pressButton('I have not paid yet');

  expect(await screen.findByLabelText('PromptPay QR code')).toBeOnTheScreen();
});

it('shows why staff did not find the transfer', async () => {
  const claim = buildClaim({ state: 'not_found', rejectReason: 'The slip is from January.' });

  await renderPayment({ ...EXPIRED_PAYMENT, claim });

  expect(await screen.findByText('The slip is from January.')).toBeOnTheScreen();
});
