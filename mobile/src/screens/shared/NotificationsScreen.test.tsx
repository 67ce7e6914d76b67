import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { buildNotification } from '@test/fixtures/notifications';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { NotificationsScreen } from './NotificationsScreen';

function mockInbox(notifications) {
  const unreadCount = notifications.filter(({ isRead }) => !isRead).length;
  mockApi.onGet('/notifications').reply(200, buildPage(notifications));
  mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount });
  mockApi.onPost(/\/read$/).reply(204);
}

function renderInbox(...notifications) {
  mockInbox(notifications);
  return renderScreen(NotificationsScreen);
}

it('explains an empty inbox', async () => {
  await renderInbox();

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

it('groups notifications by their Bangkok day', async () => {
  await renderInbox(
    buildNotification({ id: 'second', createdAt: '2027-02-26T00:10:00+07:00' }),
    buildNotification({ id: 'first', createdAt: '2027-02-25T23:50:00+07:00' }),
  );

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it.each([
  ['booking', 'booking-1', { name: 'BookingDetail', params: { bookingId: 'booking-1' } }],
  ['conversation', 'chat-1', { name: 'ChatThread', params: { conversationId: 'chat-1' } }],
  ['wallet', null, { name: 'Wallet' }],
  ['application', null, { name: 'TeacherApplication' }],
  ['report', 'report-1', { name: 'ReportDecision', params: { reportId: 'report-1' } }],
])('opens the screen of the target type %s', async (type, id, expectedRoute) => {
  await renderInbox(buildNotification({ target: { type, id } }));

  await userEvent.press(await screen.findByText('Lesson confirmed'));

  expect(getLastNavigation()).toEqual(expectedRoute);
});

it('marks an opened notification as read', async () => {
  await renderInbox(buildNotification());

  await pressButton(/^Unread · Lesson confirmed/);

  expect(listRequests('post', '/notifications/notification-1/read')).toHaveLength(1);
});

it('removes the unread marks on Mark all read', async () => {
  await renderInbox(buildNotification());
  const markAllButton = await screen.findByRole('button', { name: 'Mark all read' });
  mockInbox([buildNotification({ isRead: true })]);

  await userEvent.press(markAllButton);

  expect(await screen.findByLabelText(/^Lesson confirmed/)).toBeOnTheScreen();
});

it('disables Mark all read while offline', async () => {
  await renderInbox(buildNotification());
  const markAllButton = await screen.findByRole('button', { name: 'Mark all read' });

  disconnectNetwork();

  expect(markAllButton).toBeDisabled();
});

it('opens a notification offline without a request', async () => {
  await renderInbox(buildNotification());
  const title = await screen.findByText('Lesson confirmed');
  disconnectNetwork();

  await userEvent.press(title);

  expect(getLastNavigation().name).toBe('BookingDetail');
  expect(mockApi.history.post).toEqual([]);
});

it('removes the permission card once the permission is granted', async () => {
  getAdapters().notifications.getPermission.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  await renderInbox();

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
});

it('leads to Settings after a refusal', async () => {
  Linking.openSettings.mockResolvedValue();
  getAdapters().notifications.getPermission.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  await renderInbox();

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
