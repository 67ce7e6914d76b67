import { expect } from '@playwright/test';

import { createAcceptedBooking } from '../support/bookings';
import { grantNotificationPermission } from '../support/notifications';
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
    name: 'banner',
    account: 'newLearner',
    async open(page, { server, user }) {
      await waitForContent(page);
      await createAcceptedBooking(server, { learner: user, teacher: await server.createTeacher() });
      await expect(page.getByTestId('notification-banner')).toBeVisible();
    },
  },
];
