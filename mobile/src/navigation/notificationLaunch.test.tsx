import { getAdapters } from '@/adapters/registry';
import { startSession } from '@/store/session';
import { buildNotification } from '@test/fixtures/notifications';
import { LEARNER } from '@test/fixtures/users';
import { listOpenRoutes, renderApp } from '@test/renderApp';

it('opens the booking of the notification that launched the app, above the tabs', async () => {
  getAdapters().notifications.subscribeToTaps.mockImplementation((listener) => {
    listener({ tag: 'booking-1', link: buildNotification() });
    return jest.fn();
  });
  await startSession({ token: 'test-token', user: LEARNER });

  await renderApp();

  expect(listOpenRoutes()).toMatchObject([
    { name: 'Tabs' },
    { name: 'BookingDetail', params: { bookingId: 'booking-1' } },
  ]);
});
