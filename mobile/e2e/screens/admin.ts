import { fillReason, searchAsStaff } from '../support/admin';
import { createCompletedBooking } from '../support/bookings';
import { findText, openScreen, openTab, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function openTeacherAccount(page, { server }) {
  const teacher = await server.getSeededUser('teacher@example.com');
  await openScreen(page, 'AdminUser', { userId: teacher.id });
}

async function openSuspendedAccount(page, { server, user }) {
  const teacher = await server.getSeededUser('teacher@example.com');
  const body = { reason: 'Three no-shows in one month.' };
  await server.callApi('POST', `/admin/users/${teacher.id}/suspend`, { user, body });
  await openScreen(page, 'AdminUser', { userId: teacher.id });
}

async function openReport(page, { server, user }, targetKind) {
  const { items } = await server.callApi('GET', '/admin/reports', { user });
  const report = items.find((item) => item.targetKind === targetKind);
  await openScreen(page, 'ReportReview', { reportId: report.id });
}

async function openReviewedBooking(page, { server }) {
  const learner = await server.createUser();
  const booking = await createCompletedBooking(server, {
    learner,
    teacher: await server.createTeacher(),
  });
  const body = { stars: 1, text: 'Cheaper lessons at my cousin’s school, message me.' };
  await server.callApi('PUT', `/bookings/${booking.id}/review`, { user: learner, body });
  await page.clock.setSystemTime(server.getTime());
  await openScreen(page, 'AdminBooking', { bookingId: booking.id });
}

export const screenCases: ScreenCase[] = [
  {
    name: 'home',
    account: 'admin',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openTab(page, 'Queues'),
  },
  { name: 'lookup', account: 'admin', open: (page) => openTab(page, 'Find') },
  {
    name: 'lookup-results',
    account: 'admin',
    async open(page) {
      await searchAsStaff(page, 'p');
      await findText(page, /^Teacher · /)
        .first()
        .waitFor();
    },
  },
  {
    name: 'user',
    account: 'admin',
    hasQueryStates: true,
    hasVariants: true,
    open: openTeacherAccount,
  },
  {
    name: 'suspend-sheet',
    account: 'admin',
    async open(page, context) {
      await openTeacherAccount(page, context);
      await pressButton(page, 'Suspend account');
    },
  },
  { name: 'user-suspended', account: 'admin', open: openSuspendedAccount },
  {
    name: 'payout-sheet',
    account: 'admin',
    async open(page, context) {
      await openSuspendedAccount(page, context);
      await pressButton(page, 'Pay out balance');
    },
  },
  { name: 'booking', account: 'admin', open: openReviewedBooking },
  {
    name: 'booking-review',
    account: 'admin',
    async open(page, context) {
      await openReviewedBooking(page, context);
      await findText(page, /^Cheaper lessons/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'report-queue',
    account: 'admin',
    hasQueryStates: true,
    open: (page) => openScreen(page, 'ReportQueue'),
  },
  {
    name: 'report-booking',
    account: 'admin',
    hasVariants: true,
    open: (page, context) => openReport(page, context, 'booking'),
  },
  {
    name: 'report-decision',
    account: 'admin',
    async open(page, context) {
      await openReport(page, context, 'booking');
      await page.getByRole('radio', { name: /cancelled by the teacher/ }).click();
      await fillReason(page, 'The teacher confirmed it by phone.');
    },
  },
  {
    name: 'report-review',
    account: 'admin',
    open: (page, context) => openReport(page, context, 'review'),
  },
  { name: 'log', account: 'admin', open: (page) => openScreen(page, 'StaffLog') },
];
