import { screen } from '@testing-library/react-native';

import { buildPayment } from '@test/fixtures/payments';
import { TEACHER } from '@test/fixtures/users';
import { mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { DebtPaymentScreen } from './DebtPaymentScreen';

const ROUTE = '/payments/debt-settlement';
const PAYMENT = buildPayment({ purpose: 'debt_settlement', amountSatang: 6000, bookings: [] });

it('shows the QR of the debt', async () => {
  mockApi.onPost(ROUTE).reply(200, PAYMENT);
  await renderScreen(DebtPaymentScreen, { user: TEACHER });

  expect(await screen.findByText('What you owe Jangwa')).toBeOnTheScreen();
  expect(screen.getByText('฿60.00')).toBeOnTheScreen();
});

it('leads back when there is no debt', async () => {
  mockApi.onPost(ROUTE).reply(replyWithError(409, 'nothing_due'));
  await renderScreen(DebtPaymentScreen, { user: TEACHER });

  await pressButton('Done');

  expect(getLastNavigation()).toBe('back');
});

it.each([
  ['succeeded', 'Payment received'],
  ['failed', 'Nothing to pay'],
])('no longer shows the debt once the payment has %s', async (state, expectedTitle) => {
  mockApi.onPost(ROUTE).reply(200, PAYMENT);
  mockApi.onGet('/payments/payment-1').reply(200, { ...PAYMENT, state });
  await renderScreen(DebtPaymentScreen, { user: TEACHER });

  await advanceTime(3000);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('What you owe Jangwa')).toBeNull();
});
