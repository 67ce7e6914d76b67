import { screen } from '@testing-library/react-native';

import { NotificationsScreen } from '@/screens/shared/NotificationsScreen';
import { buildBooking } from '@test/fixtures/bookings';
import { buildNotification } from '@test/fixtures/notifications';
import { buildTranslation } from '@test/fixtures/translations';
import { buildPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

it("shows the teacher's translated message in the notice of their time off", async () => {
  const target = { type: 'booking', id: 'booking-1' };
  const notification = buildNotification({ kind: 'time_off', target });
  const booking = buildBooking({
    closingReason: 'ครูเป็นไข้ค่ะ',
    closingReasonTranslation: buildTranslation('I have a fever'),
  });
  mockApi.onGet('/notifications').reply(200, buildPage([notification]));
  mockApi.onGet('/bookings/booking-1').reply(200, booking);

  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('I have a fever')).toBeOnTheScreen();
});
