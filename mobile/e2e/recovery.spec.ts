import { expect } from '@playwright/test';

import { enterCode, requestPhoneAddition, signIn } from './support/auth';
import { test } from './support/fixtures';
import { findText, openTab, pressButton } from './support/pageActions';

test('a user adds a phone number and signs out a lost device', async ({ server, openApp }) => {
  const lostDevice = await openApp(await server.createUser({ email: 'mali@example.com' }));
  const page = await openApp();
  await signIn(page, server, 'mali@example.com');
  await openTab(page, 'More');
  await pressButton(page, 'Privacy and account');
  await page.getByRole('button', { name: 'Sign-in and devices' }).click();

  await enterCode(page, await requestPhoneAddition(page, server, '081-234-5678'));
  await expect(findText(page, 'You have two ways to sign in')).toBeVisible();

  await pressButton(page, 'Sign out other devices');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(findText(lostDevice, 'You have been signed out')).toBeVisible();
  await expect(findText(page, 'Only this device is signed in')).toBeVisible();
});
