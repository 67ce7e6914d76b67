import { act, screen } from '@testing-library/react-native';

import { useOutboxStore } from '@/store/outbox';
import { getSessionToken } from '@/store/session';
import { ADMIN, LEARNER, TEACHER } from '@test/fixtures/users';
import { buildWallet } from '@test/fixtures/wallet';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { MoreScreen } from './MoreScreen';

beforeEach(() => {
  mockApi.onGet('/wallet').reply(200, buildWallet({ balanceSatang: 115_000 }));
  mockApi.onGet('/me/teacher-application').reply(200, { application: null });
});

it('shows the balance', async () => {
  await renderScreen(MoreScreen);

  expect(await screen.findByText('฿1,150')).toBeOnTheScreen();
});

it('opens the notification settings', async () => {
  await renderScreen(MoreScreen);

  await pressButton(/Notifications/);

  expect(getLastNavigation().name).toBe('NotificationSettings');
});

it.each([
  ['loads', replyNever],
  ['fails to load', replyWithError(500, 'internal_error')],
])('opens the wallet while its balance %s', async (_state, reply) => {
  mockApi.onGet('/wallet').reply(reply);
  await renderScreen(MoreScreen);

  await pressButton('Wallet');

  expect(getLastNavigation().name).toBe('Wallet');
});

it.each([
  [null, 'Set your own prices and hours'],
  [{ status: 'pending' }, 'We are reviewing your application'],
  [{ status: 'rejected' }, 'Not approved this time. See why and apply again.'],
])('describes the application %j', async (application, expectedText) => {
  mockApi.onGet('/me/teacher-application').reply(200, { application });

  await renderScreen(MoreScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([TEACHER, ADMIN])('does not invite the role $role to teach', async (user) => {
  await renderScreen(MoreScreen, { user });

  expect(screen.queryByText('Teach on Jangwa')).not.toBeOnTheScreen();
});

it("replaces a teacher's rows with the learner's on a switch to learning", async () => {
  await renderScreen(MoreScreen, { user: TEACHER });
  const teacherRow = screen.getByText('Teacher profile');

  await pressButton('Switch to learning');

  expect(teacherRow).not.toBeOnTheScreen();
  expect(screen.getByText('Saved addresses')).toBeOnTheScreen();
});

it('offers staff the way back from learning', async () => {
  await renderScreen(MoreScreen, { user: ADMIN });

  await pressButton('Switch to learning');

  expect(screen.getByText('Switch to staff tools')).toBeOnTheScreen();
});

describe('language', () => {
  it('is saved to the account and applied', async () => {
    mockApi.onPatch('/me').reply(200, { ...LEARNER, language: 'th' });
    await renderScreen(MoreScreen);
    await pressButton('Language');

    await pressControl('radio', 'ไทย');

    expect(await screen.findByText('ออกจากระบบ')).toBeOnTheScreen();
    expect(listRequests('patch', '/me')).toMatchObject([{ body: { language: 'th' } }]);
  });

  it('stays when saving fails', async () => {
    mockApi.onPatch('/me').reply(replyWithError(500, 'internal_error'));
    await renderScreen(MoreScreen);
    await pressButton('Language');

    await pressControl('radio', 'ไทย');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });
});

describe('sign-out', () => {
  it('ends the session while offline', async () => {
    await renderScreen(MoreScreen);
    disconnectNetwork();
    await pressButton('Sign out');
    await screen.findByText('Sign out of Jangwa?');

    await pressButton('Sign out');

    expect(getSessionToken()).toBeUndefined();
  });

  it('warns about unsent messages', async () => {
    await renderScreen(MoreScreen);
    await act(async () => useOutboxStore.setState({ messages: [{ text: 'a' }, { text: 'b' }] }));

    await pressButton('Sign out');

    expect(screen.getByText(/2 messages have not been sent yet/)).toBeOnTheScreen();
  });
});
