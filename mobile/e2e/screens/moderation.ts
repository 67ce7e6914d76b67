import { searchAsStaff } from '../support/admin';
import { requestBooking } from '../support/bookings';
import { findText, openScreen } from '../support/pageActions';
import { openWorkSample } from '../support/safety';
import type { ScreenCase } from '../support/screenCases';

async function reportTeacher(server, targetKind) {
  const teacher = await server.getSeededUser('teacher@example.com');
  const { portfolio } = await server.callApi('GET', '/me/teacher-profile', { user: teacher });
  const body = {
    targetKind,
    targetId: targetKind === 'user' ? teacher.id : portfolio.at(-1).id,
    category: 'other',
    description: 'My daughter is in this photo, and nobody asked us.',
  };
  return server.callApi('POST', '/reports', { user: await server.createUser(), body });
}

export const screenCases: ScreenCase[] = [
  {
    name: 'sample-viewer',
    account: 'learner',
    open: (page, { server }) => openWorkSample(page, server),
  },
  {
    name: 'sample-report',
    account: 'admin',
    async open(page, { server }) {
      const report = await reportTeacher(server, 'work_sample');
      await openScreen(page, 'ReportReview', { reportId: report.id });
    },
  },
  {
    name: 'user-report',
    account: 'admin',
    async open(page, { server }) {
      const report = await reportTeacher(server, 'user');
      await openScreen(page, 'ReportReview', { reportId: report.id });
      await page.getByRole('radio', { name: /Remove work sample/ }).click();
      await page
        .getByRole('radio', { name: /^Photo/ })
        .first()
        .click();
    },
  },
  {
    name: 'removal-notice',
    account: 'teacher',
    async open(page, { server }) {
      const report = await reportTeacher(server, 'work_sample');
      await server.callApi('POST', `/admin/reports/${report.id}/resolve`, {
        user: await server.getSeededUser('admin@example.com'),
        body: { resolution: 'remove_work_sample', reason: 'It shows a child without consent.' },
      });
      await openScreen(page, 'ReportDecision', { reportId: report.id });
    },
  },
  {
    name: 'request-menu',
    account: 'newLearner',
    async open(page, { server, user }) {
      const booking = await requestBooking(server, {
        learner: user,
        teacher: await server.createTeacher(),
      });
      await openScreen(page, 'BookingDetail', { bookingId: booking.id });
      await page.getByRole('button', { name: 'More options' }).click();
    },
  },
  { name: 'name-queue', account: 'admin', open: (page) => openScreen(page, 'NameChangeQueue') },
  {
    name: 'name-review',
    account: 'admin',
    hasVariants: true,
    async open(page) {
      await page.getByRole('button', { name: /^Name changes/ }).click();
      await page.getByRole('button', { name: /Marcus Johnson/ }).click();
    },
  },
  {
    name: 'name-pending',
    account: 'teacher',
    async open(page, { server, user }) {
      await server.callApi('PATCH', '/me', { user, body: { name: 'Kru Anan' } });
      await openScreen(page, 'EditProfile');
      await findText(page, /We are checking your new name/).waitFor();
    },
  },
  {
    name: 'retention',
    account: 'newLearner',
    async open(page) {
      await openScreen(page, 'PrivacyNotice');
      await findText(page, /Each stays in the team’s log/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'found-payment',
    account: 'admin',
    async open(page, { server, user }) {
      const { items } = await server.callApi('GET', '/admin/payments', { user });
      const payment = items.find(({ transfers }) => transfers.length > 0);
      await searchAsStaff(page, payment.transfers[0].bankReference);
      await page.getByRole('button', { name: payment.reference }).click();
    },
  },
];
