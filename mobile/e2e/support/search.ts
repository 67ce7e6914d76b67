import { expect } from '@playwright/test';

import { findText, restartApp } from './pageActions';

/** Restarts the app with the location permission refused (see dev/fakes/fixedLocation.ts). */
export async function denyLocationPermission(page) {
  await page.evaluate(() => localStorage.setItem('locationPermission', 'denied'));
  await restartApp(page);
  await expect(findText(page, 'Where would you like lessons?')).toBeVisible();
}

export function typeSearchText(page, text) {
  return page.getByRole('textbox', { name: 'Instrument or teacher' }).fill(text);
}

export function findTeacherRows(page) {
  return page.getByRole('button').and(page.getByTestId('teacher-row'));
}
