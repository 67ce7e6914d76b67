import { expect } from '@playwright/test';

import { createAcceptedBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, pressButton } from './support/pageActions';

/** Returns the page of a learner whose request has just been accepted. */
async function receiveAcceptance(server, openApp) {
  const learner = await server.createUser();
  const page = await openApp(learner);
  await createAcceptedBooking(server, { learner, teacher: await server.createTeacher() });
  return page;
}

test('a banner opens its booking', async ({ server, openApp }) => {
  const page = await receiveAcceptance(server, openApp);

  await page.getByTestId('notification-banner').getByText('Accepted: pay to confirm').click();

  await expect(findText(page, 'Tower B, floor 12, room 1204')).toBeVisible();
});

test('the bell counts a new notification until it is read', async ({ server, openApp }) => {
  const page = await receiveAcceptance(server, openApp);

  await pressButton(page, 'Notifications, unread: 1');
  await pressButton(page, 'Mark all read');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
