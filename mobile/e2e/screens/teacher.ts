import { openScreen, openTab } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';
import { findTeacherRows, typeSearchText } from '../support/search';

async function openProfile(page, { server }) {
  const teacher = await server.getSeededUser('ploy@example.com');
  await openScreen(page, 'TeacherProfile', { teacherId: teacher.id });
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
