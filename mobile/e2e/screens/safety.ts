import { createPaidBooking } from '../support/bookings';
import { findText, openScreen, pressButton } from '../support/pageActions';
import { blockTeacher, openSafetySheet } from '../support/safety';
import type { ScreenCase } from '../support/screenCases';

export const screenCases: ScreenCase[] = [
  {
    name: 'blocked-users',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    async open(page, { server, user }) {
      const blockedUser = await server.createUser({ name: 'Somchai P.' });
      await server.callApi('PUT', `/blocks/${blockedUser.id}`, { user });
      await openScreen(page, 'BlockedUsers');
    },
  },
  {
    name: 'blocked-users-empty',
    account: 'newLearner',
    open: (page) => openScreen(page, 'BlockedUsers'),
  },
  {
    name: 'user-sheet',
    account: 'newLearner',
    open: async (page, { server, user }) =>
      openSafetySheet(page, server, user, await server.createTeacher()),
  },
  {
    name: 'user-sheet-blocked',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      await createPaidBooking(server, { learner: user, teacher });
      await openSafetySheet(page, server, user, teacher);
      await blockTeacher(page);
      await findText(page, 'Still booked').waitFor();
    },
  },
  {
    name: 'report-sheet',
    account: 'newLearner',
    hasVariants: true,
    async open(page, { server, user }) {
      await openSafetySheet(page, server, user, await server.createTeacher());
      await pressButton(page, 'Report Ploy');
      await page.getByRole('radio', { name: 'Spam or a scam' }).click();
    },
  },
];
