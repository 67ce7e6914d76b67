import { openTab, pressButton } from '../support/pageActions';
import { findRadio } from '../support/requestForm';
import type { ScreenCase } from '../support/screenCases';

async function openWeek(page) {
  await openTab(page, 'Bookings');
  await findRadio(page, 'Week').click();
}

export const screenCases: ScreenCase[] = [
  { name: 'current', account: 'teacher', hasQueryStates: true, hasVariants: true, open: openWeek },
  { name: 'empty', account: 'newTeacher', open: openWeek },
  {
    name: 'next',
    account: 'teacher',
    async open(page, { server, user }) {
      const body = { fromDate: '2027-03-05', toDate: '2027-03-05' };
      await server.callApi('POST', '/me/time-off', { user, body });
      await openWeek(page);
      await pressButton(page, 'Next week');
    },
  },
  {
    name: 'block-hours',
    account: 'teacher',
    async open(page) {
      await openWeek(page);
      await page
        .getByRole('button', { name: /^Block / })
        .first()
        .click();
    },
  },
];
