import { expect } from '@playwright/test';

import {
  advanceToStep,
  failNextUpload,
  submitApplication,
  uploadDocument,
} from './support/applications';
import { test } from './support/fixtures';
import { ID_FILE } from './support/media';
import { findText, openTab, pressButton, restartApp, waitForSave } from './support/pageActions';
import { enterLessonAddress, findRadio, findStartTimes } from './support/requestForm';
import { findTeacherRows } from './support/search';

async function openApplication(page) {
  await openTab(page, 'More');
  await pressButton(page, /Teach on Jangwa/);
}

/** Returns the page of Tawan R., a learner, at the first step of the application. */
async function startApplication(server, openApp) {
  const page = await openApp(await server.createUser({ name: 'Tawan R.' }));
  await openApplication(page);
  return page;
}

async function openReview(page) {
  await pressButton(page, /^Teacher applications/);
  await pressButton(page, /^Tawan R\./);
}

async function confirmDecision(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(findText(page, `${buttonName} Tawan R.?`)).toBeVisible();
  await pressButton(page, buttonName);
  await expect(findText(page, 'No applications waiting')).toBeVisible();
}

test('acceptance check 1: an approved teacher appears in search and is booked', async ({
  server,
  openApp,
}) => {
  const applicantPage = await startApplication(server, openApp);
  await submitApplication(applicantPage);

  const adminPage = await openApp(await server.createAdmin());
  await openReview(adminPage);
  await pressButton(adminPage, 'Photo: ID card or passport');
  const idPhoto = adminPage.getByRole('img', { name: 'Photo: ID card or passport' });
  await expect(idPhoto).not.toHaveJSProperty('naturalWidth', 0);
  await pressButton(adminPage, 'Close');
  await confirmDecision(adminPage, 'Approve');

  await pressButton(applicantPage, 'Start teaching');
  await pressButton(applicantPage, /^Set your hours/);
  const mondaySwitch = applicantPage.getByRole('switch', { name: 'Monday' });
  await waitForSave(applicantPage, () => mondaySwitch.click());

  const learnerPage = await openApp(await server.createUser());
  await learnerPage.getByLabel('Drums', { exact: true }).click();
  await expect(findTeacherRows(learnerPage)).toHaveText([/Tawan R\..*\d km.*฿450/]);
  await findTeacherRows(learnerPage).click();
  await pressButton(learnerPage, 'Request lesson');
  await findRadio(learnerPage, 'Monday 1 March').click();
  await findStartTimes(learnerPage).first().click();
  await enterLessonAddress(learnerPage);
  await pressButton(learnerPage, 'Send request');

  await openTab(applicantPage, 'Dashboard');
  await expect(applicantPage.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('a restart keeps the current step and the earlier answers', async ({ server, openApp }) => {
  const page = await startApplication(server, openApp);
  await advanceToStep(page, 3);

  await restartApp(page);
  await openApplication(page);
  await expect(findText(page, 'Step 3 of 4')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findText(page, '฿450 / hour')).toBeVisible();
});

test('a failed upload succeeds on Retry', async ({ server, openApp }) => {
  const page = await startApplication(server, openApp);
  await advanceToStep(page, 3);
  await failNextUpload(page);
  await uploadDocument(page, 'ID card or passport', ID_FILE);
  await expect(findText(page, 'Upload failed')).toBeVisible();

  await pressButton(page, 'Retry');

  await expect(findText(page, 'Uploaded')).toBeVisible();
});
