import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { findText, openTab, pressButton, waitForSave } from './support/pageActions';
import { findRadio, findStartTimes, openRequestForm } from './support/requestForm';

test("edited hours and a day off reach the learner's calendar", async ({ server, openApp }) => {
  const teacher = await server.createTeacher();
  const teacherPage = await openApp(teacher);
  await openTab(teacherPage, 'Availability');

  await pressButton(teacherPage, 'Edit Monday, 10:00–14:00');
  await pressButton(teacherPage, 'Until: 14:00');
  await findRadio(teacherPage, '12:00').click();
  await pressButton(teacherPage, 'Done');
  await teacherPage.getByRole('checkbox', { name: 'Tuesday' }).click();
  await waitForSave(teacherPage, () => pressButton(teacherPage, 'Save'));

  await pressButton(teacherPage, 'Add a specific date');
  await pressButton(teacherPage, 'Next month');
  await teacherPage.getByRole('checkbox', { name: 'Monday 1 March' }).click();
  await pressButton(teacherPage, 'Save');
  await findText(teacherPage, 'Your calendar is updated').waitFor();

  const learnerPage = await openApp(await server.createUser());
  await openRequestForm(learnerPage, teacher);
  await expect(findRadio(learnerPage, 'Monday 1 March')).toBeDisabled();
  await expect(findRadio(learnerPage, 'Tuesday 2 March')).toBeChecked();
  await expect(findStartTimes(learnerPage)).toHaveText(['10:00', '10:30', '11:00']);
});
