import { expect } from '@playwright/test';

import { createAcceptedBooking } from '../support/bookings';
import { createResolvedReport, grantNotificationPermission } from '../support/notifications';
import { openScreen, waitForContent } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

export const screenCases: ScreenCase[] = [
  {
    name: 'inbox',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    async open(page) {
      await grantNotificationPermission(page);
      await openScreen(page, 'Notifications');
    },
  },
  {
    name: 'inbox-permission-denied',
    account: 'teacher',
    open: (page) => openScreen(page, 'Notifications'),
  },
  {
    name: 'inbox-empty',
    account: 'newLearner',
    async open(page) {
      await grantNotificationPermission(page);
      await openScreen(page, 'Notifications');
    },
  },
  {
    name: 'settings',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    async open(page) {
      await grantNotificationPermission(page);
      await openScreen(page, 'NotificationSettings');
    },
  },
  {
    name: 'settings-staff-permission-denied',
    account: 'admin',
    open: (page) => openScreen(page, 'NotificationSettings'),
  },
  {
    name: 'received-review',
    account: 'teacher',
    hasVariants: true,
    async open(page, { server, user }) {
      const { items } = await server.callApi('GET', '/bookings?tab=past', { user });
      for (const { id: bookingId } of items) {
        const route = `/bookings/${bookingId}/received-review`;
        const { review } = await server.callApi('GET', route, { user });
        if (review?.text) return openScreen(page, 'ReceivedReview', { bookingId });
      }
      throw new Error('The seeded teacher has no recent review with text');
    },
  },
  {
    name: 'decision',
    account: 'newLearner',
    hasVariants: true,
    async open(page, { server, user }) {
      const report = await createResolvedReport(server, user);
      await openScreen(page, 'ReportDecision', { reportId: report.id });
      await expect(page.getByTestId('notification-banner')).toBeHidden();
    },
  },
  {
    name: 'banner',
    account: 'newLearner',
    async open(page, { server, user }) {
      await waitForContent(page);
      await createAcceptedBooking(server, { learner: user, teacher: await server.createTeacher() });
      await expect(page.getByTestId('notification-banner')).toBeVisible();
    },
  },
];
