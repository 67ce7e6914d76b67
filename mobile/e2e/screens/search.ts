import { expect } from '@playwright/test';

import { findText, openScreen, pressButton, waitForContent } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { chooseFilters, denyLocationPermission, typeSearchText } from '../support/search';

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
      await pressButton(page, /^\d+\+ more$/);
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
    open: (page) => chooseFilters(page, ['Saturday', 'Morning', 'Children']),
  },
  {
    name: 'filtered',
    account: 'learner',
    hasVariants: true,
    async open(page) {
      await page.getByRole('checkbox', { name: 'Piano' }).click();
      await chooseFilters(page, ['Saturday', 'Morning', 'Children', 'English', '日本語']);
      await pressButton(page, 'Show teachers');
    },
  },
  {
    name: 'unmatched-name',
    account: 'newLearner',
    async open(page) {
      await typeSearchText(page, 'jazz piano for kids');
      await expect(findText(page, /No name matches “jazz”/)).toBeVisible();
    },
  },
  { name: 'location-denied', account: 'newLearner', open: denyLocationPermission },
  {
    name: 'area-picker',
    account: 'newLearner',
    hasVariants: true,
    open: (page) => openScreen(page, 'AreaPicker'),
  },
];
