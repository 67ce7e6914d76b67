import { screen } from '@testing-library/react-native';

import { buildReview, buildTeacher } from '@test/fixtures/teachers';
import { buildTranslation, NO_TRANSLATION } from '@test/fixtures/translations';
import { buildPage, mockApi } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { TeacherProfileScreen } from './TeacherProfileScreen';

const SATURDAY_MORNING = { weekday: 5, dayPeriod: 'morning', startAt: '2027-02-27T02:00:00Z' };
const CELL_LABEL = 'Free on Sat 27 Feb, 09:00';

async function renderProfile(overrides, reviews = []) {
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher(overrides));
  mockApi.onGet('/teachers/teacher-1/reviews').reply(200, buildPage(reviews));
  await renderScreen(TeacherProfileScreen, { params: { teacherId: 'teacher-1' } });
  await screen.findByText('About');
}

describe('timetable', () => {
  it('opens the request at the time of a cell', async () => {
    await renderProfile({ timetable: [SATURDAY_MORNING] });

    await pressButton(CELL_LABEL);

    expect(getLastNavigation()).toEqual({
      name: 'BookingRequest',
      params: { teacherId: 'teacher-1', subject: 'piano', startAt: '2027-02-27T02:00:00Z' },
    });
  });

  it('is readable but not pressable offline', async () => {
    await renderProfile({ timetable: [SATURDAY_MORNING] });

    disconnectNetwork();

    expect(screen.getByRole('img', { name: CELL_LABEL })).toBeOnTheScreen();
  });

  it('says when nothing is free', async () => {
    await renderProfile({ timetable: [] });

    expect(screen.getByText('No free times in the next 2 weeks.')).toBeOnTheScreen();
  });
});

it.each([
  [0, 'Usually replies within 1 hour'],
  [61, 'Usually replies within 2 hours'],
])('rounds a reply time of %i minutes up', async (replyTimeMin, expectedText) => {
  await renderProfile({ replyTimeMin });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the age groups', async () => {
  await renderProfile({ ageGroups: ['children'] });

  expect(screen.getByText('Children')).toBeOnTheScreen();
});

it('counts the reviews of each rating', async () => {
  await renderProfile({ starCounts: [0, 1, 0, 7, 120] });

  expect(screen.getByLabelText('2 stars · 1 review')).toBeOnTheScreen();
});

it('says how many lessons a reviewer took', async () => {
  await renderProfile({}, [buildReview({ lessonCount: 14 })]);

  expect(await screen.findByText('Piano · 14 lessons · February 2027')).toBeOnTheScreen();
});

it('switches the teaching history to its original', async () => {
  const entry = {
    title: 'ครูเปียโน',
    titleTranslation: buildTranslation('Piano teacher'),
    organization: '',
    organizationTranslation: NO_TRANSLATION,
    startYear: 2018,
    endYear: null,
  };
  await renderProfile({ teachingHistory: [entry] });
  expect(screen.getByText('Piano teacher')).toBeOnTheScreen();

  await pressButton('Show original');

  expect(screen.getByText('ครูเปียโน')).toBeOnTheScreen();
});
