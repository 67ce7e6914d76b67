import { openTab, pressButton } from '../support/pageActions';
import { findRadio } from '../support/requestForm';
import type { ScreenCase } from '../support/screenCases';

function openAvailability(page) {
  return openTab(page, 'Availability');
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
    name: 'day-off-sheet',
    account: 'teacher',
    async open(page) {
      await openAvailability(page);
      await pressButton(page, 'Add a specific date');
    },
  },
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
