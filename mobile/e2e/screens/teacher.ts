import { expect } from '@playwright/test';

import { findText, openScreen, openTab } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { findTeacherRows, typeSearchText } from '../support/search';

async function openProfile(page, { server }) {
  const teacher = await server.getSeededUser('ploy@example.com');
  await openScreen(page, 'TeacherProfile', { teacherId: teacher.id });
}

/** Somchai writes in Thai. */
async function openTranslatedProfile(page, headingName) {
  await typeSearchText(page, 'Somchai');
  await findTeacherRows(page).filter({ hasText: 'Somchai' }).click();
  await expect(findText(page, 'Classical guitar teacher')).toBeVisible();
  await page
    .getByRole('heading', { name: headingName })
    .evaluate((heading) => heading.scrollIntoView());
}

export const screenCases: ScreenCase[] = [
  {
    name: 'profile',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: openProfile,
  },
  {
    name: 'profile-reviews',
    account: 'learner',
    async open(page, context) {
      await openProfile(page, context);
      await page
        .getByRole('heading', { name: 'Teaching history' })
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'profile-timetable',
    account: 'learner',
    hasVariants: true,
    open: (page) => openTranslatedProfile(page, 'About'),
  },
  {
    name: 'profile-translated-reviews',
    account: 'learner',
    hasVariants: true,
    open: (page) => openTranslatedProfile(page, 'Teaching history'),
  },
  {
    name: 'profile-preview',
    account: 'newTeacher',
    open: (page, { user }) => openScreen(page, 'TeacherProfile', { teacherId: user.id }),
  },
  {
    name: 'profile-long-name-out-of-range',
    account: 'newLearner',
    async open(page, { server }) {
      const name = 'Somsak Rattanakosin Srisawatdiphong Chaloemphrakiat Wongsawang na Ayutthaya';
      await server.createTeacher({ name, radius_km: 1 });
      await typeSearchText(page, 'Rattanakosin');
      await findTeacherRows(page).filter({ hasText: name }).click();
    },
  },
  {
    name: 'profile-unavailable',
    account: 'newLearner',
    open: (page, { user }) => openScreen(page, 'TeacherProfile', { teacherId: user.id }),
  },
  {
    name: 'favourites',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openTab(page, 'Favourites'),
  },
  { name: 'favourites-empty', account: 'newLearner', open: (page) => openTab(page, 'Favourites') },
];
