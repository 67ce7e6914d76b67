import { screen } from '@testing-library/react-native';

import { buildStudent } from '@test/fixtures/students';
import { TEACHER } from '@test/fixtures/users';
import { buildPage, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { StudentsScreen } from './StudentsScreen';

beforeEach(async () => {
  mockApi
    .onGet('/me/students')
    .reply(({ params }) => [200, buildPage(params.group === 'current' ? [buildStudent()] : [])]);
  await renderScreen(StudentsScreen, { user: TEACHER });
});

it('gives the next lesson of each student', async () => {
  expect(await screen.findByText('Piano · Next: Fri 26 Feb, 10:00')).toBeOnTheScreen();
});

it('opens a student', async () => {
  await pressButton(/Mint, 7/);

  expect(getLastNavigation()).toEqual({ name: 'Student', params: { studentId: 'profile-1' } });
});

it('lists former students apart', async () => {
  await pressControl('radio', 'Former');

  expect(await screen.findByText(/after 60 days without a lesson/)).toBeOnTheScreen();
});
