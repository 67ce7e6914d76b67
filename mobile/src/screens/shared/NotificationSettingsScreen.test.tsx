import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { advanceTime, renderScreen } from '@test/renderScreen';
import { isSwitchOn, setSwitch } from '@test/userActions';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const ROUTE = '/me/notification-settings';

function renderSettings({ user, ...overrides } = {}) {
  const groups = [{ group: 'payments', isEnabled: true }];
  mockApi.onGet(ROUTE).reply(200, { channel: 'email', groups, ...overrides });
  return renderScreen(NotificationSettingsScreen, { user });
}

async function turnOffPayments() {
  await screen.findByText('Payments');
  setSwitch('Payments', false);
  await advanceTime(10);
}

describeQueryStates({ route: ROUTE, render: renderSettings, loadedText: 'Payments' });

it('turns a group off before the server answers', async () => {
  mockApi.onPut(`${ROUTE}/payments`).reply(replyNever);
  await renderSettings();

  await turnOffPayments();

  expect(isSwitchOn('Payments')).toBe(false);
  expect(listRequests('put', `${ROUTE}/payments`)).toMatchObject([{ body: { isEnabled: false } }]);
});

it('turns the group back on when the save fails', async () => {
  mockApi.onPut(`${ROUTE}/payments`).reply(replyWithError(500, 'internal_error'));
  await renderSettings();

  await turnOffPayments();

  expect(isSwitchOn('Payments')).toBe(true);
});

it('names the phone number of an account that gets SMS', async () => {
  await renderSettings({
    channel: 'sms',
    user: { ...LEARNER, email: null, phone: '+66812345678' },
  });

  expect(await screen.findByText(/by SMS to .?\+66 81 234 5678/)).toBeOnTheScreen();
});

it('says when neither e-mail nor SMS can reach the account', async () => {
  await renderSettings({ channel: null, groups: [] });

  expect(await screen.findByText(/has no e-mail address/)).toBeOnTheScreen();
});

it('offers to turn on the notifications of the phone', async () => {
  getAdapters().notifications.getPermission.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  await renderSettings();

  expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});
