import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openTab, pressButton, waitForSave } from './support/pageActions';
import { findRadio, findStartTimes, openRequestForm } from './support/requestForm';

function saveSheet(page) {
  return waitForSave(page, () => pressButton(page, 'Save'));
}

test("edited hours and a day off reach the learner's calendar", async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const teacherPage = await openApp(teacher);
  await openTab(teacherPage, 'Availability');

  await pressButton(teacherPage, 'Edit Monday, 10:00–14:00');
  await pressButton(teacherPage, 'Until: 14:00');
  await findRadio(teacherPage, '12:00').click();
  await pressButton(teacherPage, 'Done');
  await teacherPage.getByRole('checkbox', { name: 'Tuesday' }).click();
  await saveSheet(teacherPage);

  await pressButton(teacherPage, 'Add a specific date');
  await pressButton(teacherPage, 'First day: Fri 26 Feb');
  await pressButton(teacherPage, 'Next month');
  await findRadio(teacherPage, 'Monday 1 March 2027').click();
  await pressButton(teacherPage, 'Done');
  await saveSheet(teacherPage);

  const learnerPage = await openApp(await server.createUser());
  await openRequestForm(learnerPage, teacher);
  await expect(findRadio(learnerPage, 'Monday 1 March')).toBeDisabled();
  await expect(findRadio(learnerPage, 'Tuesday 2 March')).toBeChecked();
  await expect(findStartTimes(learnerPage)).toHaveText(['10:00', '10:30', '11:00']);
});
