import { buildWrongCode, enterCode, requestCode, signIn, submitIdentifier } from '../support/auth';
import { findText, interceptApi, openScreen, openTab, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

const PHONE_NUMBER = '081 234 5678';

async function openDeletionSheet(page) {
  await openScreen(page, 'Privacy');
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

export const screenCases: ScreenCase[] = [
  {
    name: 'sign-in',
    account: 'signedOut',
    hasVariants: true,
    open: (page) => page.getByLabel('Phone number or e-mail').fill(PHONE_NUMBER),
  },
  {
    name: 'sign-in-invalid',
    account: 'signedOut',
    open: (page) => submitIdentifier(page, '081 234'),
  },
  {
    name: 'sign-in-suspended',
    account: 'newLearner',
    async open(page, { server, user }) {
      await server.callApi('POST', `/admin/users/${user.id}/suspend`, {
        user: await server.createAdmin(),
        body: { reason: 'Under review' },
      });
      await findText(page, /^This account is suspended/).waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    account: 'signedOut',
    async open(page) {
      await interceptApi(page, (route) => route.abort());
      await submitIdentifier(page, PHONE_NUMBER);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'sign-in-rate-limited',
    account: 'signedOut',
    async open(page, { server }) {
      await server.callApi('POST', '/auth/request-code', { body: { identifier: '+66812345678' } });
      await submitIdentifier(page, PHONE_NUMBER);
      await findText(page, 'I already have a code').waitFor();
    },
  },
  {
    name: 'code',
    account: 'signedOut',
    hasVariants: true,
    async open(page, { server }) {
      await requestCode(page, server, PHONE_NUMBER);
      await enterCode(page, '012');
    },
  },
  {
    name: 'code-wrong',
    account: 'signedOut',
    async open(page, { server }) {
      await enterCode(page, buildWrongCode(await requestCode(page, server, 'mali@example.com')));
      await findText(page, 'That code is not right').waitFor();
    },
  },
  {
    name: 'sign-up',
    account: 'signedOut',
    hasVariants: true,
    async open(page, { server }) {
      await signIn(page, server, PHONE_NUMBER);
      await page.getByLabel('Your name').fill('Mali');
    },
  },
  {
    name: 'consent',
    account: 'learner',
    hasVariants: true,
    async open(page, { server, user }) {
      await server.callApi('PATCH', '/me', { user, body: { acceptedTermsVersion: '2026-01-01' } });
      await findText(page, 'Accept and continue').waitFor();
    },
  },
  { name: 'more', account: 'learner', hasVariants: true, open: (page) => openTab(page, 'More') },
  { name: 'more-teacher', account: 'teacher', open: (page) => openTab(page, 'More') },
  { name: 'more-staff', account: 'admin', open: (page) => openTab(page, 'More') },
  {
    name: 'language',
    account: 'learner',
    async open(page) {
      await openTab(page, 'More');
      await page.getByRole('button', { name: 'Language' }).click();
    },
  },
  {
    name: 'sign-out',
    account: 'learner',
    async open(page) {
      await openTab(page, 'More');
      await pressButton(page, 'Sign out');
    },
  },
  { name: 'edit-profile', account: 'learner', open: (page) => openScreen(page, 'EditProfile') },
  { name: 'privacy', account: 'learner', open: (page) => openScreen(page, 'Privacy') },
  { name: 'deletion', account: 'learner', open: openDeletionSheet },
  {
    name: 'deletion-refused',
    account: 'learner',
    async open(page) {
      await openDeletionSheet(page);
      await pressButton(page, 'Delete for good');
      await findText(page, 'See my bookings').waitFor();
    },
  },
  {
    name: 'upcoming-bookings',
    account: 'teacher',
    open: (page) => openScreen(page, 'UpcomingBookings'),
  },
  {
    name: 'help',
    account: 'signedOut',
    hasVariants: true,
    open: (page) => pressButton(page, 'Help and terms'),
  },
  {
    name: 'help-topic',
    account: 'signedOut',
    async open(page) {
      await pressButton(page, 'Help and terms');
      await pressButton(page, 'Payments and wallet');
    },
  },
];
