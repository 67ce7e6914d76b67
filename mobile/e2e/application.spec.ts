import { expect } from '@playwright/test';

import {
  advanceToStep,
  failNextUpload,
  submitApplication,
  uploadDocument,
} from './support/applications';
import { test } from './support/fixtures';
import { ID_FILE } from './support/media';
import { findText, openTab, pressButton, restartApp } from './support/pageActions';
import { enterLessonAddress, findRadio, findStartTimes } from './support/requestForm';
import { findTeacherRows } from './support/search';

async function openApplication(page) {
  await openTab(page, 'More');
  await pressButton(page, /Teach on Jangwa/);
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

let applicantPage;

test.beforeEach(async ({ server, openApp }) => {
  applicantPage = await openApp(await server.createUser({ name: 'Tawan R.' }));
  await openApplication(applicantPage);
});

test('acceptance check 1: an approved teacher appears in search and is booked', async ({
  server,
  openApp,
}) => {
  await submitApplication(applicantPage);

  const adminPage = await openApp(await server.createUser({ name: 'Nok', role: 'admin' }));
  await openReview(adminPage);
  await pressButton(adminPage, 'Photo: ID card or passport');
  const idPhoto = adminPage.getByRole('img', { name: 'Photo: ID card or passport' });
  await expect(idPhoto).not.toHaveJSProperty('naturalWidth', 0);
  await pressButton(adminPage, 'Close');
  await confirmDecision(adminPage, 'Approve');

  await pressButton(applicantPage, 'Start teaching');
  await pressButton(applicantPage, /^Set your hours/);
  await Promise.all([
    applicantPage.waitForResponse((response) => response.request().method() === 'PUT'),
    applicantPage.getByRole('switch', { name: 'Monday' }).click(),
  ]);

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

test('a rejected applicant reads the reason and applies again', async ({ server, openApp }) => {
  await submitApplication(applicantPage);
  const adminPage = await openApp(await server.createUser({ name: 'Nok', role: 'admin' }));
  await openReview(adminPage);
  await adminPage.getByLabel('Reason (needed to reject)').fill('Tell us more about you.');
  await confirmDecision(adminPage, 'Reject');

  await expect(findText(applicantPage, 'Tell us more about you.')).toBeVisible();
  await pressButton(applicantPage, 'Update and send again');
  await applicantPage.getByRole('textbox', { name: 'About you' }).fill('I teach jazz drums.');
  for (const buttonName of ['Continue', 'Continue', 'Continue', 'Send application']) {
    await pressButton(applicantPage, buttonName);
  }

  await expect(findText(applicantPage, 'We are reviewing your application')).toBeVisible();
  await expect(findText(applicantPage, 'I teach jazz drums.')).toBeVisible();
});

test('the draft survives a restart, and Back opens the previous step', async () => {
  await advanceToStep(applicantPage, 3);

  await restartApp(applicantPage);
  await openApplication(applicantPage);
  await expect(findText(applicantPage, 'Step 3 of 4')).toBeVisible();
  await pressButton(applicantPage, 'Back');

  await expect(findText(applicantPage, '฿450 / hour')).toBeVisible();
});

test('a failed upload succeeds on Retry', async () => {
  await advanceToStep(applicantPage, 3);
  await failNextUpload(applicantPage);
  await uploadDocument(applicantPage, 'ID card or passport', ID_FILE);
  await expect(findText(applicantPage, 'Upload failed')).toBeVisible();

  await pressButton(applicantPage, 'Retry');

  await expect(findText(applicantPage, 'Uploaded')).toBeVisible();
});
