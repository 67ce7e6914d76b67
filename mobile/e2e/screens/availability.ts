import { findText, openTab, pressButton } from '../support/pageActions';
import { findRadio } from '../support/requestForm';
import type { ScreenCase } from '../support/screenCases';

function openAvailability(page) {
  return openTab(page, 'Availability');
}

async function pickHoliday(page) {
  await openAvailability(page);
  await pressButton(page, 'Add a specific date');
  await pressButton(page, 'Next month');
  await page.getByRole('checkbox', { name: 'Tuesday 2 March' }).click();
  await page.getByRole('checkbox', { name: 'Sunday 7 March' }).click();
}

export const screenCases: ScreenCase[] = [
  {
    name: 'week',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: openAvailability,
  },
  { name: 'week-empty', account: 'newTeacher', open: openAvailability },
  {
    name: 'weekday-sheet',
    account: 'teacher',
    hasVariants: true,
    async open(page) {
      await openAvailability(page);
      await pressButton(page, 'Add hours on Monday');
      await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    },
  },
  {
    name: 'covered-lessons',
    account: 'teacher',
    hasVariants: true,
    async open(page) {
      await pickHoliday(page);
      await pressButton(page, 'Save');
      await findText(page, 'Keep all').waitFor();
      await page.getByRole('checkbox').nth(3).click();
      await page.getByRole('textbox').fill('I am away next week. See you the week after!');
    },
  },
  { name: 'day-off-sheet', account: 'teacher', hasVariants: true, open: pickHoliday },
  {
    name: 'end-before-start',
    account: 'teacher',
    async open(page) {
      await openAvailability(page);
      await pressButton(page, 'Add a specific date');
      await findRadio(page, 'Extra hours').click();
      await pressButton(page, 'Until: 17:00');
      await findRadio(page, '08:00').click();
      await pressButton(page, 'Done');
    },
  },
];
