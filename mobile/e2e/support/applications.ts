import { expect } from '@playwright/test';

import { CERTIFICATE_FILE, chooseFile, ID_FILE } from './media';
import { findText, pressButton } from './pageActions';

export async function fillAboutStep(page) {
  await page
    .getByRole('textbox', { name: 'About you' })
    .fill(
      'Session drummer. I teach rock, funk and reading, and bring a practice pad for beginners.',
    );
  await page.getByLabel('Years of teaching').fill('7');
  await page.getByRole('checkbox', { name: 'ไทย' }).click();
  await pressButton(page, 'Add experience');
  await page.getByLabel('Role').fill('Drum teacher');
  await page.getByLabel('School or studio').fill('Siam Music School');
  await page.getByLabel('From year').fill('2020');
  await pressButton(page, 'Done');
}

export async function fillLessonsStep(page) {
  await pressButton(page, 'Add a subject');
  await page.getByRole('radio', { name: 'Drums' }).click();
  await page.getByLabel('Price per hour').fill('450');
  await pressButton(page, 'Done');
  await pressButton(page, 'Use my location');
}

export async function uploadDocument(page, kindName, file) {
  await pressButton(page, `Choose file: ${kindName}`);
  await chooseFile(page, 'Browse files', file);
}

async function fillDocumentsStep(page) {
  await uploadDocument(page, 'ID card or passport', ID_FILE);
  await uploadDocument(page, 'Certificate', CERTIFICATE_FILE);
  await expect(findText(page, 'Uploaded')).toHaveCount(2);
}

/** Goes from the first step to the step numbered `stepNumber`. */
export async function advanceToStep(page, stepNumber) {
  const fillFunctions = [fillAboutStep, fillLessonsStep, fillDocumentsStep];
  for (const fillStep of fillFunctions.slice(0, stepNumber - 1)) {
    await fillStep(page);
    await pressButton(page, 'Continue');
  }
}

export async function submitApplication(page) {
  await advanceToStep(page, 4);
  await pressButton(page, 'Send application');
  await expect(findText(page, 'We are reviewing your application')).toBeVisible();
}

export function failNextUpload(page) {
  return page.route(/\/media\?purpose=/, (route) => route.fulfill({ status: 503 }), { times: 1 });
}
