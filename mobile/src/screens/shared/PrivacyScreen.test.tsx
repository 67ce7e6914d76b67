import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { getSessionToken } from '@/store/session';
import { BANK_ACCOUNT, buildWallet } from '@test/fixtures/wallet';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { PrivacyScreen } from './PrivacyScreen';

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

beforeEach(async () => {
  mockApi.onGet('/config').reply(200, { supportEmail: 'help@example.com' });
  await renderScreen(PrivacyScreen);
});

it.each(['Export my data', 'Delete my account'])('disables %j while offline', (name) => {
  disconnectNetwork();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('export', () => {
  it('shares the data as a dated JSON file', async () => {
    mockApi.onGet('/me/export').reply(200, { bookings: [] });

    await pressButton('Export my data');

    expect(getAdapters().files.shareTextFile).toHaveBeenCalledWith({
      name: 'jangwa-data-2027-02-26.json',
      mimeType: 'application/json',
      text: '{\n  "bookings": []\n}',
    });
  });

  it('shows progress', async () => {
    mockApi.onGet('/me/export').reply(replyNever);

    await pressButton('Export my data');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    mockApi.onGet('/me/export').reply(replyWithError(500, 'internal_error'));

    await pressButton('Export my data');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('sends nothing when the user keeps the account', async () => {
    await pressButton('Delete my account');

    await pressButton('Keep account');

    expect(listRequests('delete', '/me')).toEqual([]);
  });

  it('ends the session', async () => {
    mockApi.onDelete('/me').reply(204);

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(getSessionToken()).toBeUndefined();
  });

  it.each([
    ['account_has_open_lesson', /upcoming lesson or request/, 'See my bookings'],
    ['account_has_open_report', /still looking into a problem/, 'Contact us'],
    ['account_has_pending_withdrawal', /withdrawal is still in review/, 'Open wallet'],
    ['account_has_balance', /wallet still holds money/, 'Open wallet'],
    ['account_has_debt', /balance is below zero/, 'Open wallet'],
  ])('answers %s with %s and the button %j', async (code, expectedReason, expectedButton) => {
    mockApi.onDelete('/me').reply(replyWithError(409, code));

    await confirmDeletion();

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});

describe('deletion with a balance', () => {
  const wallet = buildWallet({ balanceSatang: 8000, lastBankAccount: BANK_ACCOUNT });

  beforeEach(() => {
    mockApi.onDelete('/me').reply(replyWithError(409, 'account_has_balance'));
    mockApi.onGet('/wallet').reply(200, wallet);
  });

  it('pays out a balance below the minimum', async () => {
    await confirmDeletion();

    await pressButton('Pay out ฿80.00');

    expect(listRequests('post', '/me/closing-payout')[0].body).toEqual({
      ...BANK_ACCOUNT,
      amountSatang: 8000,
    });
  });

  it('shows a payout whose response was lost as in review', async () => {
    await confirmDeletion();
    mockApi.onPost('/me/closing-payout').reply(504);
    mockApi
      .onGet('/wallet')
      .reply(200, { ...wallet, balanceSatang: 0, withdrawalsInReviewSatang: 8000 });

    await pressButton('Pay out ฿80.00');

    expect(await screen.findByText(/withdrawal is still in review/)).toBeOnTheScreen();
  });

  it('names the end of a hold instead of asking for a bank account', async () => {
    const withdrawalsHeldUntil = '2027-03-01T09:00:00+07:00';
    mockApi.onGet('/wallet').reply(200, { ...wallet, withdrawalsHeldUntil });

    await confirmDeletion();

    expect(await screen.findByText(/paused until Mon 1 Mar, 09:00/)).toBeOnTheScreen();
  });

  it('waits for a pending earning', async () => {
    mockApi.onGet('/wallet').reply(200, { ...wallet, pendingSatang: 8000 });

    await confirmDeletion();

    expect(await screen.findByText(/once none of it is pending/)).toBeOnTheScreen();
  });
});
