import { expect } from '@playwright/test';

import { findText, openScreen } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

export const screenCases: ScreenCase[] = [
  {
    name: 'page-on',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'Invitation'),
  },
  {
    name: 'page-off',
    account: 'newTeacher',
    async open(page) {
      await openScreen(page, 'Invitation');
      await expect(findText(page, 'Shows your profile only in the app')).toBeVisible();
    },
  },
];
