import { renderAsync, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { App } from '@/App';
import { startSession } from '@/store/session';
import { buildNotification } from '@test/fixtures/notifications';
import { LEARNER } from '@test/fixtures/users';
import { mockApi, replyNever } from '@test/mockApi';
import { advanceTime } from '@test/renderScreen';

import { navigationRef } from './navigationRef';

jest.mock('expo-linking', () => ({ createURL: () => 'jangwa://' }));

it('opens the booking of the notification that launched the app, above the tabs', async () => {
  getAdapters().notifications.subscribeToTaps.mockImplementation((listener) => {
    listener({ tag: 'booking-1', link: buildNotification() });
    return jest.fn();
  });
  mockApi.onAny().reply(replyNever);
  await startSession({ token: 'test-token', user: LEARNER });

  await renderAsync(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(0);

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'BookingDetail', params: { bookingId: 'booking-1' } },
  ]);
});
