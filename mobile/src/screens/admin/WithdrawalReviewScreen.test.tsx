import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ADMIN } from '@test/fixtures/users';
import { buildStaffWithdrawal } from '@test/fixtures/wallet';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { WithdrawalReviewScreen } from './WithdrawalReviewScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ROUTE = '/admin/withdrawals/withdrawal-1';

function renderReview(overrides) {
  mockApi.onGet(ROUTE).reply(200, buildStaffWithdrawal(overrides));
  return renderScreen(WithdrawalReviewScreen, {
    user: ADMIN,
    params: { withdrawalId: 'withdrawal-1' },
  });
}

/** Presses the screen's button, and then the button of the same name in the confirmation. */
async function confirmDecision(buttonName) {
  await pressButton(buttonName);
  await pressButton(buttonName);
}

describeQueryStates({ route: ROUTE, render: renderReview, loadedText: 'The names match' });

it('warns when the account holder is not the approved name', async () => {
  await renderReview({ accountName: 'Somchai Dee' });

  expect(await screen.findByText(/The names differ/)).toBeOnTheScreen();
  expect(screen.getByText('Somchai Dee')).toBeOnTheScreen();
  expect(screen.getByText('Ploy Srisuk')).toBeOnTheScreen();
});

it('warns when the user is suspended', async () => {
  await renderReview({ isUserSuspended: true });

  expect(await screen.findByText('This account is suspended')).toBeOnTheScreen();
});

it('copies the account number without separators', async () => {
  await renderReview();

  await pressButton('Copy account number');

  expect(setStringAsync).toHaveBeenCalledWith('1234567890');
});

it.each([
  ['Approve', 'Enter the bank’s reference for the transfer'],
  ['Reject', 'Say why, so that they can put it right'],
])('requires the field of %s', async (buttonName, expectedError) => {
  await renderReview();

  await pressButton(buttonName);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('stops asking for the bank reference on Reject', async () => {
  await renderReview();
  await pressButton('Approve');

  await pressButton('Reject');

  expect(screen.queryByText('Enter the bank’s reference for the transfer')).not.toBeOnTheScreen();
});

it('approves with the bank reference', async () => {
  mockApi.onPost(`${ROUTE}/approve`).reply(200, {});
  await renderReview();

  await fillField(/^Bank reference/, ' KB-001 ');
  await confirmDecision('Approve');

  expect(listRequests('post', `${ROUTE}/approve`)[0].body).toEqual({ bankReference: 'KB-001' });
});

it('returns to the queue after an approval', async () => {
  mockApi.onPost(`${ROUTE}/approve`).reply(200, {});
  await renderReview();
  await fillField(/^Bank reference/, 'KB-001');

  await confirmDecision('Approve');

  expect(getLastNavigation()).toBe('back');
});

it('rejects with the reason', async () => {
  mockApi.onPost(`${ROUTE}/reject`).reply(200, {});
  await renderReview();

  await fillField(/^Reason/, 'Closed account');
  await confirmDecision('Reject');

  expect(listRequests('post', `${ROUTE}/reject`)[0].body).toEqual({ reason: 'Closed account' });
});

it('shows the decision of a colleague who was first', async () => {
  mockApi.onPost(`${ROUTE}/reject`).reply(replyWithError(409, 'withdrawal_already_decided'));
  await renderReview();
  mockApi.onGet(ROUTE).reply(200, buildStaffWithdrawal({ state: 'paid', bankReference: 'KB-001' }));

  await fillField(/^Reason/, 'Closed account');
  await confirmDecision('Reject');

  expect(await screen.findByText('KB-001')).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
});

it('leaves the reviewer’s own withdrawal to a colleague', async () => {
  await renderReview({ user: ADMIN });

  expect(await screen.findByText(/your own withdrawal/)).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
});

it('leaves a payout that the reviewer queued to a colleague', async () => {
  await renderReview({ assignee: null, queuedBy: ADMIN, needsOtherApprover: true });

  expect(await screen.findByText(/a colleague must approve it/)).toBeOnTheScreen();
  expect(screen.queryByText('Take this withdrawal')).not.toBeOnTheScreen();
});

it('warns of the payee’s debt', async () => {
  await renderReview({ userDebtSatang: 54_000 });

  expect(await screen.findByText(/now owes ฿540.00/)).toBeOnTheScreen();
});

it('shows the account number and the decision once the withdrawal is taken', async () => {
  await renderReview({ assignee: null, accountNumber: null });
  await screen.findByText('••••••7890');
  mockApi.onPost(`${ROUTE}/take`).reply(200, {});
  mockApi.onGet(ROUTE).reply(200, buildStaffWithdrawal());

  await pressButton('Take this withdrawal');

  expect(await screen.findByText('123-4-56789-0')).toBeOnTheScreen();
  expect(screen.getByText(/Make the transfer first/)).toBeOnTheScreen();
});

describe('during a hold', () => {
  beforeEach(() =>
    renderReview({ assignee: null, accountNumber: null, heldUntil: '2027-03-01T09:00:00+07:00' }),
  );

  it('names its end instead of offering to take the withdrawal', async () => {
    expect(await screen.findByText(/On hold until Mon 1 Mar, 09:00/)).toBeOnTheScreen();
    expect(screen.queryByText('Take this withdrawal')).not.toBeOnTheScreen();
  });

  it('rejects the withdrawal with a reason', async () => {
    mockApi.onPost(`${ROUTE}/reject`).reply(200, {});
    await pressButton('Reject');
    await fillField(/^Reason/, 'Stolen phone');

    await pressButton('Reject');

    expect(listRequests('post', `${ROUTE}/reject`)[0].body).toEqual({ reason: 'Stolen phone' });
  });
});

describe('taken by a colleague', () => {
  beforeEach(() => renderReview({ assignee: { id: 'admin-2', name: 'Som' }, accountNumber: null }));

  it('names them and offers no decision', async () => {
    expect(await screen.findByText(/Taken by Som on Fri 26 Feb, 08:30/)).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
  });

  it('takes it over after a confirmation', async () => {
    await confirmDecision('Take over');

    expect(listRequests('post', `${ROUTE}/take`)[0].body).toEqual({
      expectedAssigneeId: 'admin-2',
    });
  });
});

it('approves with a used reference after a second confirmation', async () => {
  mockApi.onPost(`${ROUTE}/approve`).replyOnce(replyWithError(409, 'withdrawal_reference_used'));
  await renderReview();
  await fillField(/^Bank reference/, 'KB-001');
  await confirmDecision('Approve');

  await pressButton('Use it again');

  expect(listRequests('post', `${ROUTE}/approve`)[1].body).toEqual({
    bankReference: 'KB-001',
    allowUsedReference: true,
  });
});
