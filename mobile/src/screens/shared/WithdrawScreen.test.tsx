import { screen } from '@testing-library/react-native';

import { BANK_ACCOUNT, buildWallet, buildWithdrawal } from '@test/fixtures/wallet';
import { listIdempotencyKeys, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { WithdrawScreen } from './WithdrawScreen';

const ROUTE = '/withdrawals';

function renderForm(overrides) {
  mockApi.onGet('/wallet').reply(200, buildWallet({ lastBankAccount: BANK_ACCOUNT, ...overrides }));
  mockApi.onPost(ROUTE).reply(201, buildWithdrawal());
  return renderScreen(WithdrawScreen);
}

async function submitAmount(amount) {
  await fillField('Amount in baht', amount);
  await pressButton('Request withdrawal');
}

async function withdrawAmount(amount) {
  await submitAmount(amount);
  await pressButton('Withdraw');
}

describeQueryStates({ route: '/wallet', render: renderForm, loadedText: '฿1,150.00' });

it('sends a new account and the amount in clean form', async () => {
  await renderForm({ lastBankAccount: null });
  await pressButton('Choose a bank');
  await pressControl('radio', 'SCB');
  await fillField('Account number', '123-4-56789-0');
  await fillField('Account name', ' Hana Sato ');

  await withdrawAmount('1,000');

  expect(listRequests('post', ROUTE)[0].body).toEqual({
    bankCode: '014',
    accountName: 'Hana Sato',
    accountNumber: '1234567890',
    amountSatang: 100_000,
  });
});

it('states the result for the remembered account before sending', async () => {
  await renderForm();

  await submitAmount('100,50');

  expect(screen.getByText('Withdraw ฿100.50?')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'We will send it to Hana Sato at Kasikornbank, account 123-4-56789-0. Your wallet will have ฿1,049.50 left.',
    ),
  ).toBeOnTheScreen();
  expect(listRequests('post', ROUTE)).toEqual([]);
});

it('returns to the wallet after the request', async () => {
  await renderForm();

  await withdrawAmount('500');

  expect(getLastNavigation()).toBe('back');
});

it('fills in only the spendable part of the balance on Withdraw all', async () => {
  await renderForm({ spendableSatang: 61_050 });

  await pressButton('Withdraw all');

  expect(screen.getByLabelText('Amount in baht')).toHaveDisplayValue('610.50');
});

it.each([
  ['', /^Enter an amount$/],
  ['1.000', /could mean two amounts/],
  ['80', /The minimum withdrawal is ฿100/],
  ['90', /The minimum withdrawal is ฿100/],
  ['100', /more than your available balance/],
])('refuses the amount %j with a balance of ฿80', async (amount, expectedError) => {
  await renderForm({ balanceSatang: 8000, spendableSatang: 8000 });

  await submitAmount(amount);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('refuses an amount that includes pending earnings', async () => {
  await renderForm({ balanceSatang: 100_000, spendableSatang: 46_000 });

  await submitAmount('500');

  expect(screen.getByText(/more than your available balance/)).toBeOnTheScreen();
});

it('names each missing part of the account', async () => {
  await renderForm({ lastBankAccount: null });

  await submitAmount('500');

  expect(screen.getByText('Choose the account’s bank')).toBeOnTheScreen();
  expect(screen.getByText('Enter an account number of 10 to 14 digits')).toBeOnTheScreen();
  expect(screen.getByText('Enter the name on the account')).toBeOnTheScreen();
});

it('keeps the amount when the server refuses it', async () => {
  mockApi.onPost(ROUTE).replyOnce(replyWithError(422, 'insufficient_balance'));
  await renderForm();

  await withdrawAmount('500');

  expect(screen.getByText(/more than your available balance/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount in baht')).toHaveDisplayValue('500');
});

describe('after a lost response', () => {
  beforeEach(async () => {
    await renderForm({ balanceSatang: 240_000, spendableSatang: 240_000 });
    mockApi.onPost(ROUTE).reply(504);
    mockApi.onGet('/wallet').reply(200, buildWallet({ spendableSatang: 90_000 }));
    await withdrawAmount('1500');
  });

  it('says that the withdrawal is unconfirmed', () => {
    expect(screen.getByText('We could not confirm your withdrawal of ฿1,500.00')).toBeOnTheScreen();
  });

  it('retries with the same key, although the balance no longer covers the amount', async () => {
    await pressButton('Retry');

    const [firstKey, secondKey] = listIdempotencyKeys(ROUTE);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it('returns to the filled form when the retry is refused', async () => {
    mockApi.onPost(ROUTE).reply(replyWithError(422, 'insufficient_balance'));

    await pressButton('Retry');

    expect(screen.getByLabelText('Amount in baht')).toHaveDisplayValue('1500');
    expect(screen.getByText(/more than your available balance/)).toBeOnTheScreen();
  });
});

it('disables the submit button while offline', async () => {
  await renderForm();

  disconnectNetwork();

  expect(await screen.findByRole('button', { name: 'Request withdrawal' })).toBeDisabled();
});
