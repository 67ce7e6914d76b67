import { createAcceptedBooking, createPaidBooking } from '../support/bookings';
import { findText, openScreen, restartApp } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { findQr } from '../support/wallet';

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
    name: 'paid-late',
    account: 'newLearner',
    async open(page, context) {
      await openExpiredQr(page, context);
      await context.server.payLatestQr(context.user);
      await findText(page, 'Pay from wallet').waitFor();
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
