import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { TERMS_VERSION } from '@/constants/terms';
import { requestConfirmation } from '@/store/confirmation';
import { endSession, startSession } from '@/store/session';
import { showSnackbar } from '@/store/snackbar';
import { setAppState } from '@test/appState';
import { emitSocketEvent, listSentFrames, openSocket } from '@test/FakeWebSocket';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { listOpenRoutes, renderApp } from '@test/renderApp';
import { advanceTime } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { navigationRef } from '../dev/navigationRef';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

async function reportNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener(state));
}

async function signOut() {
  await act(endSession);
  await advanceTime(0);
}

beforeEach(() => startSession({ token: 'test-token', user: LEARNER }));

it('keeps the splash screen until the first screen is ready', async () => {
  SplashScreen.hide.mockImplementationOnce(() => navigationRef.isReady());

  await renderApp();

  expect(SplashScreen.hide).toHaveNthReturnedWith(1, true);
});

it('shows the offline banner when the phone loses its network', async () => {
  await renderApp();

  await reportNetworkState({ isConnected: false });

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

it('hides the offline banner when the server answers again', async () => {
  await renderApp();
  mockApi.resetHandlers();
  mockApi.onGet('/config').networkErrorOnce().onGet('/config').reply(200, {});
  await reportNetworkState({ isConnected: false });

  await advanceTime(12_000);

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

it('probes an unreachable server less and less often', async () => {
  await renderApp();
  mockApi.reset();
  mockApi.onAny().networkError();
  await reportNetworkState({ isConnected: false });

  await advanceTime(30_000);

  expect(listRequests('get', '/config').length).toBeLessThanOrEqual(4);
});

it('pings the socket after a change of network', async () => {
  await renderApp();
  await openSocket();

  await reportNetworkState({ isConnected: true });

  expect(listSentFrames('ping')).toHaveLength(1);
});

it('pings the socket on return to the foreground', async () => {
  await renderApp();
  await openSocket();

  await setAppState('active');

  expect(listSentFrames('ping')).toHaveLength(1);
});

it.each([
  ['session.revoked', 'unauthenticated', /^You have been signed out/],
  ['session.revoked', 'account_suspended', /^This account is suspended/],
  ['error', 'unauthenticated', /^You have been signed out/],
])('explains the sign-in screen after the event %s with %s', async (type, code, expectedText) => {
  await renderApp();

  await emitSocketEvent({ type, code, frameId: null });
  await advanceTime(0);

  expect(listOpenRoutes()).toMatchObject([{ name: 'SignIn' }]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('explains a suspension that happened while the app was closed', async () => {
  mockApi.onGet('/me').reply(replyWithError(401, 'account_suspended'));

  await renderApp();

  expect(await screen.findByText(/^This account is suspended/)).toBeOnTheScreen();
});

it("gives no explanation after the user's own sign-out", async () => {
  await renderApp();

  await signOut();

  expect(screen.queryByText(/^You have been signed out/)).not.toBeOnTheScreen();
});

it("closes the account's confirmation and snackbar at sign-out", async () => {
  await renderApp();
  await act(async () => {
    requestConfirmation({ title: 'Withdraw ฿600?', message: '', confirmLabel: 'Withdraw' });
    showSnackbar('Refunded ฿600');
  });

  await signOut();

  expect(screen.queryByText(/฿600/)).not.toBeOnTheScreen();
});

it("shows the next account none of the previous account's data", async () => {
  mockApi.onGet('/conversations/unread-count').replyOnce(200, { unreadCount: 73 });
  await renderApp();
  expect(await screen.findByText('73')).toBeOnTheScreen();
  await signOut();

  await act(() => startSession({ token: 'other-token', user: { ...LEARNER, id: 'learner-2' } }));

  expect(await screen.findByRole('tab', { name: /Chat/ })).not.toHaveTextContent(/73/);
});

describe('consent', () => {
  async function renderWithConsent(acceptedTermsVersion) {
    await startSession({ token: 'test-token', user: { ...LEARNER, acceptedTermsVersion } });
    await renderApp();
  }

  it.each([null, '2026-01-01'])('is recorded before the tabs open, after %j', async (version) => {
    mockApi.onPatch('/me').reply(200, LEARNER);
    await renderWithConsent(version);

    await pressButton('Accept and continue');

    expect(await screen.findByRole('tab', { name: /Chat/ })).toBeOnTheScreen();
    expect(listRequests('patch', '/me')).toMatchObject([
      { body: { acceptedTermsVersion: TERMS_VERSION } },
    ]);
  });

  it('is not asked while offline', async () => {
    await renderWithConsent(null);

    await reportNetworkState({ isConnected: false });

    expect(await screen.findByRole('tab', { name: /Chat/ })).toBeOnTheScreen();
  });

  it('is not needed to export the data or delete the account', async () => {
    await renderWithConsent(null);

    await pressButton('Export or delete my data');

    expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }, { name: 'Privacy' }]);
  });

  it('is not needed to open the upcoming bookings', async () => {
    await renderWithConsent(null);

    await pressButton('See my bookings');

    expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }, { name: 'UpcomingBookings' }]);
  });

  it('is not needed to follow a refused deletion to the bookings', async () => {
    mockApi.onDelete('/me').reply(replyWithError(409, 'account_has_open_lesson'));
    await renderWithConsent(null);
    await pressButton('Export or delete my data');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await pressButton('See my bookings');

    expect(listOpenRoutes().at(-1)).toMatchObject({ name: 'UpcomingBookings' });
  });
});
