import { expect } from '@playwright/test';

import { findText, pressButton, restartApp } from './pageActions';

/** Restarts the app with the location permission refused (see dev/fakes/fixedLocation.ts). */
export async function denyLocationPermission(page) {
  await page.evaluate(() => localStorage.setItem('locationPermission', 'denied'));
  await restartApp(page);
  await expect(findText(page, 'Where would you like lessons?')).toBeVisible();
}

export function typeSearchText(page, text) {
  return page.getByRole('textbox', { name: 'Instrument or teacher' }).fill(text);
}

/** Leaves the filter sheet open. */
export async function chooseFilters(page, names) {
  await pressButton(page, 'Filters');
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

export function findTeacherRows(page) {
  return page.getByRole('button').and(page.getByTestId('teacher-row'));
}
