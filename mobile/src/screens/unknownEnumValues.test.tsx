import { screen } from '@testing-library/react-native';

import { i18n } from '@/locales/i18n';
import { startSession } from '@/store/session';
import { buildApplication } from '@test/fixtures/applications';
import { buildBooking } from '@test/fixtures/bookings';
import { LEARNER } from '@test/fixtures/users';
import { buildTransaction, buildWallet, buildWithdrawal } from '@test/fixtures/wallet';
import { buildPage, mockApi } from '@test/mockApi';
import { renderApp } from '@test/renderApp';
import { renderBookingDetail } from '@test/renderBookingDetail';
import { renderScreen } from '@test/renderScreen';

import { BookingsScreen } from './shared/BookingsScreen';
import { WalletScreen } from './shared/WalletScreen';
import { TeacherApplicationScreen } from './teacher/TeacherApplicationScreen';

it('opens a booking with an unknown status', async () => {
  await renderBookingDetail(buildBooking({ status: 'disputed' }));

  expect(screen.getByText('Update Jangwa to see this status')).toBeOnTheScreen();
});

it('names an unknown subject as music', async () => {
  await renderBookingDetail(buildBooking({ subject: 'harp' }));

  expect(screen.getByText('Music lesson')).toBeOnTheScreen();
});

it('lists a booking with an unknown status', async () => {
  const booking = buildBooking({ status: 'disputed', expiresAt: '2027-02-27T04:00:00Z' });
  mockApi.onGet('/bookings').reply(200, buildPage([booking]));

  await renderScreen(BookingsScreen);

  expect(await screen.findByText('Status changed')).toBeOnTheScreen();
});

it('lists a transaction with an unknown reason, bank and withdrawal state', async () => {
  const withdrawal = buildWithdrawal({ bankCode: '999', state: 'on_hold' });
  const transaction = buildTransaction({ reason: 'gift', withdrawal });
  mockApi.onGet('/wallet').reply(200, buildWallet());
  mockApi.onGet('/wallet/transactions').reply(200, buildPage([transaction]));

  await renderScreen(WalletScreen);

  expect(await screen.findByText('Balance change')).toBeOnTheScreen();
});

it('does not show an unknown application status as in review', async () => {
  const application = buildApplication({ status: 'on_hold' });
  mockApi.onGet('/me/teacher-application').reply(200, { application });

  await renderScreen(TeacherApplicationScreen);

  expect(await screen.findByText('Update Jangwa to see this status')).toBeOnTheScreen();
});

it("shows the learner's tabs to an unknown role", async () => {
  await startSession({ token: 'test-token', user: { ...LEARNER, role: 'school' } });

  await renderApp();

  expect(screen.getByRole('tab', { name: /Search/ })).toBeOnTheScreen();
});

it("keeps the interface's language for an account with an unknown one", async () => {
  await startSession({ token: 'test-token', user: { ...LEARNER, language: 'ko' } });

  expect(i18n.language).toBe('en');
});
