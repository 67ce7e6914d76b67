import { fireEvent, screen } from '@testing-library/react-native';

import { buildStaffAction } from '@test/fixtures/admin';
import { buildBooking } from '@test/fixtures/bookings';
import { buildAdminPayment, buildClaim } from '@test/fixtures/payments';
import { ADMIN } from '@test/fixtures/users';
import { buildPage, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { PaymentClaimReviewScreen } from './PaymentClaimReviewScreen';

const ROUTE = '/admin/payment-claims/claim-1';

async function renderClaim(overrides) {
  const claim = buildClaim({
    payment: buildAdminPayment(),
    otherReferences: [],
    booking: buildBooking(),
    transferEffect: 'confirms_lessons',
    ...overrides,
  });
  mockApi.onGet(ROUTE).reply(200, claim);
  await renderScreen(PaymentClaimReviewScreen, { user: ADMIN, params: { claimId: 'claim-1' } });
  await screen.findByText('JW7K2M9Q');
}

it('records the amount from the statement and returns to the queue', async () => {
  await renderClaim();
  mockApi.onPost(`${ROUTE}/confirm`, { bankReference: 'KB1', amountSatang: 50_000 }).reply(200, {});
  fireEvent.changeText(screen.getByLabelText('Bank reference'), 'KB1');
  fireEvent.changeText(screen.getByLabelText('Amount received in baht'), '500');

  await pressButton('Confirm');
  await pressButton('Record');

  expect(await screen.findByText('Transfer of ฿500.00 recorded')).toBeOnTheScreen();
  expect(getLastNavigation()).toBe('back');
});

it('needs a reason to mark a payment as not found', async () => {
  await renderClaim();

  await pressButton('Not found');
  await pressButton('Mark as not found');

  expect(await screen.findByText('Say why, so that they can put it right')).toBeOnTheScreen();
});

it('marks a payment as not found with the reason', async () => {
  await renderClaim();
  mockApi.onPost(`${ROUTE}/reject`, { reason: 'Not in the statement' }).reply(204);
  await pressButton('Not found');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Not in the statement');

  await pressButton('Mark as not found');

  expect(await screen.findByText('Marked as not found')).toBeOnTheScreen();
});

it('says who marked a payment as not found', async () => {
  const action = buildStaffAction({ kind: 'reject_payment_claim' });
  mockApi.onGet('/admin/actions').reply(200, buildPage([action]));

  await renderClaim({ state: 'not_found' });

  expect(await screen.findByText(/By Nok/)).toBeOnTheScreen();
});

it.each([
  ['a colleague has decided it', { state: 'confirmed' }],
  ['it is the admin’s own', { payment: buildAdminPayment({ payer: ADMIN }) }],
])('offers no decision when %s', async (_condition, overrides) => {
  await renderClaim(overrides);

  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});
