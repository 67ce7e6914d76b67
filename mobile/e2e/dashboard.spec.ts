import { expect } from '@playwright/test';

import { createCompletedBooking, createPaidBooking, requestBooking } from './support/bookings';
import { test } from './support/fixtures';
import { restartOffline, waitForStoredCache } from './support/offline';
import { findText, openTab, pressButton } from './support/pageActions';
import { findRadio } from './support/requestForm';

test('a block removes Accept from the open dashboard', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const learner = await server.createUser();
  await requestBooking(server, { learner, teacher });
  const page = await openApp(teacher);
  const acceptButton = page.getByRole('button', { name: 'Accept' });
  await acceptButton.waitFor();

  await server.callApi('PUT', `/blocks/${teacher.id}`, { user: learner });

  await expect(findText(page, 'Can no longer be accepted')).toBeVisible();
  await expect(acceptButton).toBeHidden();
});

test('the open dashboard starts a new month at midnight', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  await createCompletedBooking(server, { learner: await server.createUser(), teacher });
  await server.setTime('2027-03-31T23:58:00+07:00');
  const page = await openApp(teacher);
  await findText(page, /^฿540$/).waitFor();

  await server.setTime('2027-04-01T00:01:00+07:00');
  await page.clock.fastForward('03:00');

  await expect(findText(page, /^฿0$/)).toBeVisible();
});

test("the week and the day's lessons are readable offline the next morning", async ({
  server,
  openApp,
  setTime,
}) => {
  const teacher = await server.createTeacher();
  await createPaidBooking(server, { learner: await server.createUser(), teacher });
  await server.setTime('2027-02-28T21:00:00+07:00');
  const page = await openApp(teacher);
  await openTab(page, 'Bookings');
  await findRadio(page, 'Week').click();
  await waitForStoredCache(page, '"week","2027-03-01"');
  await page.goto('about:blank');
  await setTime('2027-03-01T08:00:00+07:00');

  await restartOffline(page);

  await expect(findText(page, '10:00 · Piano for Hana')).toBeVisible();
  await openTab(page, 'Bookings');
  await pressButton(page, 'Hana · Mon 1 Mar, 10:00 · Paid');
  await expect(page.getByRole('link', { name: /Tower B/ })).toBeVisible();
});
