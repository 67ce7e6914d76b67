import { screen } from '@testing-library/react-native';

import { ADMIN } from '@test/fixtures/users';
import { mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';

import { AdminBookingScreen } from './AdminBookingScreen';
import { AdminHomeScreen } from './AdminHomeScreen';
import { AdminUserScreen } from './AdminUserScreen';
import { ReportQueueScreen } from './ReportQueueScreen';
import { ReportReviewScreen } from './ReportReviewScreen';
import { StaffLogScreen } from './StaffLogScreen';

const PARAMS = { userId: 'teacher-1', bookingId: 'booking-1', reportId: 'report-1' };
const SCREENS = {
  AdminBookingScreen,
  AdminHomeScreen,
  AdminUserScreen,
  ReportQueueScreen,
  ReportReviewScreen,
  StaffLogScreen,
};

describe.each(Object.entries(SCREENS))('%s', (_name, ScreenComponent) => {
  it('shows a skeleton while loading', async () => {
    mockApi.onGet().reply(replyNever);

    await renderScreen(ScreenComponent, { user: ADMIN, params: PARAMS });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry after a server error', async () => {
    mockApi.onGet().reply(replyWithError(500, 'internal_error'));

    await renderScreen(ScreenComponent, { user: ADMIN, params: PARAMS });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says that there is no connection while offline', async () => {
    mockApi.onGet().reply(replyNever);
    await renderScreen(ScreenComponent, { user: ADMIN, params: PARAMS });

    disconnectNetwork();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
