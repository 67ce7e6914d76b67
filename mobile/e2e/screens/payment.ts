import { createAcceptedBooking, createPaidBooking } from '../support/bookings';
import { findText, openScreen, pressButton, restartApp } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { addSlip, findQr, fundWallet } from '../support/wallet';

const TIME_AFTER_EXPIRY = '2027-02-26T09:30:00+07:00';

async function openQr(page, { server, user }, overrides) {
  const teacher = await server.createTeacher();
  const booking = await createAcceptedBooking(server, { learner: user, teacher, ...overrides });
  await restartApp(page);
  await openScreen(page, 'QrPayment', { bookingId: booking.id });
}

async function openExpiredQr(page, context) {
  await openQr(page, context);
  await findQr(page).waitFor();
  await context.server.setTime(TIME_AFTER_EXPIRY);
  await findText(page, 'Regenerate QR').waitFor();
}

async function openOverdueHome(page, { server, user }) {
  await createAcceptedBooking(server, { learner: user, teacher: await server.createTeacher() });
  await server.setTime(TIME_AFTER_EXPIRY);
  await server.callApi('POST', '/testing/jobs');
  await restartApp(page);
  await findText(page, /Still free, not held/).waitFor();
}

export const screenCases: ScreenCase[] = [
  { name: 'qr', account: 'newLearner', hasVariants: true, open: openQr },
  {
    name: 'qr-unavailable',
    account: 'newLearner',
    hasQueryStates: true,
    open: (page) => openScreen(page, 'QrPayment', { bookingId: 'unknown' }),
  },
  {
    name: 'qr-series',
    account: 'newLearner',
    open: (page, context) => openQr(page, context, { weekCount: 4 }),
  },
  {
    name: 'paid',
    account: 'newLearner',
    hasVariants: true,
    async open(page, context) {
      await openQr(page, context);
      await findQr(page).waitFor();
      await context.server.payLatestQr(context.user);
      await findText(page, 'View booking').waitFor();
    },
  },
  { name: 'expired', account: 'newLearner', open: openExpiredQr },
  {
    name: 'qr-320x568',
    account: 'newLearner',
    async open(page, context) {
      await page.setViewportSize({ width: 320, height: 568 });
      await openQr(page, context);
    },
  },
  {
    name: 'qr-rest-of-series',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      const booking = await createAcceptedBooking(server, { learner: user, teacher, weekCount: 4 });
      await server.setTime(TIME_AFTER_EXPIRY);
      await createPaidBooking(server, { learner: await server.createUser(), teacher });
      const payment = await server.callApi('POST', `/bookings/${booking.id}/payments`, { user });
      await server.callApi('POST', `/admin/payments/${payment.id}/confirm`, {
        user: await server.createAdmin(),
        body: { bankReference: 'KB1', amountSatang: 50_000 },
      });
      await restartApp(page);
      await pressButton(page, 'Pay ฿1,300');
    },
  },
  { name: 'home-overdue', account: 'newLearner', hasVariants: true, open: openOverdueHome },
  {
    name: 'booking-overdue',
    account: 'newLearner',
    hasVariants: true,
    async open(page, context) {
      await fundWallet(context.server, context.user, 20_000);
      await openOverdueHome(page, context);
      await page.getByRole('button', { name: /Ploy said yes/ }).click();
    },
  },
  {
    name: 'booking-time-taken',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      const booking = await createAcceptedBooking(server, { learner: user, teacher });
      await server.callApi('POST', `/bookings/${booking.id}/payments`, { user });
      await server.setTime(TIME_AFTER_EXPIRY);
      await createPaidBooking(server, { learner: await server.createUser(), teacher });
      await server.payLatestQr(user);
      await restartApp(page);
      await openScreen(page, 'BookingDetail', { bookingId: booking.id });
    },
  },
  {
    name: 'booking-cancelled-week',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      const booking = await createAcceptedBooking(server, { learner: user, teacher, weekCount: 4 });
      const body = { expectedRefundSatang: 0 };
      await server.callApi('POST', `/bookings/${booking.id}/cancel`, { user, body });
      await restartApp(page);
      await openScreen(page, 'BookingDetail', { bookingId: booking.id });
    },
  },
  { name: 'wallet-receipts', account: 'learner', open: (page) => openScreen(page, 'Wallet') },
  {
    name: 'claim-sheet',
    account: 'newLearner',
    async open(page, context) {
      await openQr(page, context);
      await addSlip(page);
    },
  },
  {
    name: 'checking',
    account: 'newLearner',
    hasVariants: true,
    async open(page, context) {
      await openQr(page, context);
      await addSlip(page);
      await pressButton(page, 'Check my payment');
      await findText(page, 'Your money is safe').waitFor();
    },
  },
  {
    name: 'not-found',
    account: 'newLearner',
    async open(page, { server, user }) {
      const booking = await createAcceptedBooking(server, {
        learner: user,
        teacher: await server.createTeacher(),
      });
      const { id } = await server.callApi('POST', `/bookings/${booking.id}/payments`, { user });
      const { claim } = await server.callApi('PUT', `/payments/${id}/claim`, { user, body: {} });
      await server.setTime(TIME_AFTER_EXPIRY);
      await server.callApi('POST', `/admin/payment-claims/${claim.id}/reject`, {
        user: await server.createAdmin(),
        body: { reason: 'Nothing with this reference has arrived. Please check your bank app.' },
      });
      await restartApp(page);
      await openScreen(page, 'Payment', { paymentId: id });
    },
  },
  { name: 'staff-queue', account: 'admin', open: (page) => openScreen(page, 'PaymentClaimQueue') },
  {
    name: 'staff-review',
    account: 'admin',
    hasVariants: true,
    async open(page) {
      await openScreen(page, 'PaymentClaimQueue');
      await page.getByRole('button', { name: /Emma/ }).click();
    },
  },
  { name: 'receipts', account: 'learner', open: (page) => openScreen(page, 'Receipts') },
  {
    name: 'receipt',
    account: 'learner',
    hasVariants: true,
    async open(page) {
      await openScreen(page, 'Receipts');
      await page
        .getByRole('button', { name: /PromptPay.*weekly lessons/ })
        .first()
        .click();
    },
  },
  {
    name: 'slot-taken',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      const booking = await createAcceptedBooking(server, { learner: user, teacher });
      await server.setTime(TIME_AFTER_EXPIRY);
      await createPaidBooking(server, { learner: await server.createUser(), teacher });
      await restartApp(page);
      await openScreen(page, 'QrPayment', { bookingId: booking.id });
    },
  },
];
