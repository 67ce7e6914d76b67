import { expect } from '@playwright/test';

import { createPaidBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, openScreen, openTab, pressButton, waitForRoute } from './support/pageActions';

test('a suggestion opens the next term for the learner', async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const learner = await server.createUser();
  await createPaidBooking(server, { learner, teacher, weekCount: 4 });
  const teacherPage = await openApp(teacher);
  await openTab(teacherPage, 'More');
  await pressButton(teacherPage, 'Students');
  await findText(teacherPage, 'Piano · Next: Mon 1 Mar, 10:00').click();

  await pressButton(teacherPage, 'Suggest more lessons');

  await expect(findText(teacherPage, /You can ask again from Fri 5 Mar/)).toBeVisible();
  const learnerPage = await openApp(learner);
  await openScreen(learnerPage, 'Notifications');
  await findText(learnerPage, 'More lessons?').click();
  await waitForRoute(learnerPage, 'ContinueLessons');
  await expect(findText(learnerPage, /29 Mar/).first()).toBeVisible();
});
