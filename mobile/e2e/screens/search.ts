import { expect } from '@playwright/test';

import { findText, openScreen, pressButton, waitForContent } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { denyLocationPermission, typeSearchText } from '../support/search';

export const screenCases: ScreenCase[] = [
  {
    name: 'list',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'Tabs', { screen: 'Search' }),
  },
  {
    name: 'typed-subject',
    account: 'newLearner',
    async open(page) {
      await typeSearchText(page, 'guitar');
      await expect(findText(page, 'Subject: Guitar')).toBeVisible();
    },
  },
  {
    name: 'empty',
    account: 'newLearner',
    async open(page) {
      await typeSearchText(page, 'Zebedee');
      await expect(findText(page, 'No teachers match; widen filters')).toBeVisible();
    },
  },
  { name: 'map', account: 'learner', hasVariants: true, open: (page) => pressButton(page, 'Map') },
  {
    name: 'map-shared-marker',
    account: 'newLearner',
    async open(page) {
      await pressButton(page, 'Map');
      await pressButton(page, 'More teachers');
      await waitForContent(page);
      await page
        .getByRole('button', { name: /^\d+ teachers/ })
        .first()
        .click();
    },
  },
  {
    name: 'filters',
    account: 'learner',
    hasVariants: true,
    open: (page) => pressButton(page, 'Filters'),
  },
  { name: 'location-denied', account: 'newLearner', open: denyLocationPermission },
  {
    name: 'area-picker',
    account: 'newLearner',
    hasVariants: true,
    open: (page) => openScreen(page, 'AreaPicker'),
  },
];
