import { expect } from '@playwright/test';

import { createAcceptedBooking } from './support/bookings';
import { test } from './support/fixtures';
import { restartAndWaitForSocket } from './support/notifications';
import { findText, pressButton } from './support/pageActions';

let page;

test.beforeEach(async ({ server, openApp }) => {
  const learner = await server.createUser();
  const teacher = await server.createTeacher();
  page = await openApp(learner);
  await restartAndWaitForSocket(page);
  await createAcceptedBooking(server, { learner, teacher });
});

test('a banner opens its booking', async () => {
  await page.getByTestId('notification-banner').getByText('Accepted: pay to confirm').click();

  await expect(findText(page, 'Tower B, floor 12, room 1204')).toBeVisible();
});

test('the bell counts a new notification until it is read', async () => {
  await pressButton(page, 'Notifications, unread: 1');
  await pressButton(page, 'Mark all read');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
