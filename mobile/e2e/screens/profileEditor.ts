import { openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

export const screenCases: ScreenCase[] = [
  {
    name: 'form',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'TeacherProfileEditor'),
  },
  {
    name: 'age-groups-and-notice',
    account: 'teacher',
    async open(page) {
      await openScreen(page, 'TeacherProfileEditor');
      await page.getByRole('radio', { name: '24 h' }).click();
    },
  },
  {
    name: 'location-picker',
    account: 'teacher',
    async open(page) {
      await openScreen(page, 'TeacherProfileEditor');
      await pressButton(page, 'Move the pin');
    },
  },
  {
    name: 'price-sheet',
    account: 'newTeacher',
    async open(page) {
      await openScreen(page, 'TeacherProfileEditor');
      await pressButton(page, /^Piano/);
    },
  },
];
