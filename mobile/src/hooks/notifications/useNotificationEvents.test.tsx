import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { presentUnreadNotifications } from '@/api/unreadNotifications';
import { NotificationBannerHost } from '@/components/notifications/NotificationBannerHost';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { endSession } from '@/store/session';
import { useSnackbarStore } from '@/store/snackbar';
import { setAppState } from '@test/appState';
import { emitDataChange, emitSocketEvent, openSocket } from '@test/FakeWebSocket';
import { buildNotification } from '@test/fixtures/notifications';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';

import { useNotificationEvents } from './useNotificationEvents';
import { navigationRef } from '../../../dev/navigationRef';

const Stack = createNativeStackNavigator();
const LINK = { id: 'notification-1', target: { type: 'booking', id: 'booking-1' } };

function NotifiedApp() {
  useNotificationEvents();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={NotificationBell} />
        <Stack.Screen name="BookingDetail" component={View} />
        <Stack.Screen name="QrPayment" component={View} />
      </Stack.Navigator>
      <NotificationBannerHost />
    </>
  );
}

async function renderApp() {
  mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 0 });
  mockApi.onPost('/notifications/notification-1/read').reply(204);
  mockApi.onPut('/me/device-token').reply(204);
  await renderScreen(NotifiedApp);
  await openSocket();
}

async function emitEvent(event) {
  await emitSocketEvent(event);
  await advanceTime(0);
}

function emitNotification() {
  return emitEvent({ type: 'notification.new', notification: buildNotification() });
}

async function tapNotification(tap) {
  const [listener] = getAdapters().notifications.subscribeToTaps.mock.lastCall;
  await act(async () => listener(tap));
  await advanceTime(0);
}

describe('bell', () => {
  it('updates its count when the inbox changes', async () => {
    await renderApp();
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 3 });

    await emitDataChange('notifications');

    expect(await screen.findByLabelText('Notifications, unread: 3')).toBeOnTheScreen();
  });
});

describe('banner', () => {
  beforeEach(renderApp);

  it('opens its booking', async () => {
    await emitNotification();

    await userEvent.press(screen.getByText('Lesson confirmed'));

    expect(navigationRef.getCurrentRoute().params).toEqual({ bookingId: 'booking-1' });
  });

  it('disappears after five seconds', async () => {
    await emitNotification();

    await advanceTime(5000);

    expect(screen.queryByText('Lesson confirmed')).toBeNull();
  });

  it.each(['BookingDetail', 'QrPayment'])('does not appear over its own %s', async (routeName) => {
    act(() => navigationRef.navigate(routeName, { bookingId: 'booking-1' }));

    await emitNotification();

    expect(screen.queryByText('Lesson confirmed')).toBeNull();
  });

  it('appears over another booking', async () => {
    act(() => navigationRef.navigate('BookingDetail', { bookingId: 'booking-2' }));

    await emitNotification();

    expect(screen.getByText('Lesson confirmed')).toBeOnTheScreen();
  });
});

describe('local notification', () => {
  beforeEach(renderApp);

  it('is presented only in the background', async () => {
    await emitNotification();
    await setAppState('background');

    await emitNotification();

    expect(getAdapters().notifications.presentNotification.mock.calls).toMatchObject([
      [{ tag: 'booking-1', title: 'Lesson confirmed', link: LINK }],
    ]);
  });

  it('opens its booking on a tap', async () => {
    await tapNotification({ tag: 'booking-1', link: LINK });

    expect(navigationRef.getCurrentRoute().name).toBe('BookingDetail');
  });

  it('is marked as read on a tap', async () => {
    await tapNotification({ tag: 'booking-1', link: LINK });

    expect(listRequests('post', '/notifications/notification-1/read')).toHaveLength(1);
  });

  it('opens its booking without an error after the server has deleted it', async () => {
    mockApi.onPost('/notifications/notification-1/read').reply(replyWithError(404, 'not_found'));

    await tapNotification({ tag: 'booking-1', link: LINK });

    expect(useSnackbarStore.getState().message).toBeNull();
  });

  it('opens the inbox when it has no link', async () => {
    await tapNotification({ tag: 'push-1', link: null });

    expect(getLastNavigation().name).toBe('Notifications');
  });

  it('is dismissed at sign-out', async () => {
    await act(endSession);

    await screen.unmountAsync();

    expect(getAdapters().notifications.dismissAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('background task', () => {
  beforeEach(renderApp);

  it('is scheduled when the session starts', () => {
    expect(getAdapters().backgroundTask.scheduleTask).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a notification that the app showed', async () => {
    mockApi.onGet('/notifications').reply(200, buildPage([buildNotification()]));
    await emitNotification();

    await act(presentUnreadNotifications);

    expect(getAdapters().notifications.presentNotification).not.toHaveBeenCalled();
  });

  it('is cancelled at sign-out', async () => {
    await act(() => endSession());

    await screen.unmountAsync();

    expect(getAdapters().backgroundTask.cancelTask).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  beforeEach(async () => {
    const refusal = { granted: false, canAskAgain: true };
    getAdapters().notifications.getPermission.mockResolvedValue(refusal);
    getAdapters().notifications.requestPermission.mockResolvedValue(refusal);
    await renderApp();
  });

  it('is not requested at launch', () => {
    expect(getAdapters().notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested at the first booking event only', async () => {
    await emitEvent({ type: 'booking.status', bookingId: 'booking-1', status: 'requested' });
    await emitEvent({ type: 'booking.status', bookingId: 'booking-1', status: 'accepted' });

    expect(getAdapters().notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('device token', () => {
  it('is registered when the session starts', async () => {
    await renderApp();

    expect(listRequests('put', '/me/device-token')).toMatchObject([
      { body: { token: 'device-token', platform: 'ios' } },
    ]);
  });

  it('causes no message when the build has no push credentials', async () => {
    getAdapters().notifications.getDeviceToken.mockRejectedValue(new Error('no credentials'));

    await renderApp();
    await advanceTime(1000);

    expect(useSnackbarStore.getState().message).toBeNull();
  });
});
