import { enterCode, requestPhoneAddition, submitIdentifier } from '../support/auth';
import { findText, openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function requestPhoneCode(page, { server }) {
  await openScreen(page, 'Security');
  return requestPhoneAddition(page, server, '081 234 5678');
}

async function addPhone(page, context) {
  await enterCode(page, await requestPhoneCode(page, context));
  await findText(page, 'You have two ways to sign in').waitFor();
}

export const screenCases: ScreenCase[] = [
  {
    name: 'security',
    account: 'learner',
    hasQueryStates: true,
    open: (page) => openScreen(page, 'Security'),
  },
  {
    name: 'security-complete',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      // Each call opens a session, as on another device.
      await context.server.getSeededUser('learner@example.com');
      await addPhone(page, context);
    },
  },
  { name: 'code', account: 'learner', open: requestPhoneCode },
  {
    name: 'change-phone',
    account: 'learner',
    async open(page, context) {
      await addPhone(page, context);
      await openScreen(page, 'ChangeIdentifier', { kind: 'phone' });
    },
  },
  {
    name: 'withdrawal-hold',
    account: 'learner',
    async open(page, context) {
      await addPhone(page, context);
      await openScreen(page, 'Wallet');
    },
  },
  {
    name: 'staff-replacement',
    account: 'admin',
    async open(page, { server }) {
      const learner = await server.getSeededUser('learner@example.com');
      await openScreen(page, 'AdminUser', { userId: learner.id });
      await page.getByRole('button', { name: 'E-mail address' }).click();
    },
  },
  {
    name: 'foreign-number',
    account: 'signedOut',
    async open(page) {
      await submitIdentifier(page, '+81 90 1234 5678');
      await page.getByLabel('6-digit code').waitFor();
    },
  },
  {
    name: 'privacy-notice',
    account: 'signedOut',
    hasVariants: true,
    async open(page) {
      await pressButton(page, 'Help and terms');
      await pressButton(page, 'Privacy notice');
    },
  },
];
