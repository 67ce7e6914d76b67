import { screen } from '@testing-library/react-native';

import { buildStudent } from '@test/fixtures/students';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { StudentScreen } from './StudentScreen';

const PATH = '/me/students/profile-1';

async function renderStudent(overrides) {
  mockApi.onGet(PATH).reply(200, buildStudent(overrides));
  await renderScreen(StudentScreen, { user: TEACHER, params: { studentId: 'profile-1' } });
  await screen.findByText('Mint, 7');
}

it('says who booked for a child', async () => {
  await renderStudent();

  expect(screen.getByText('Piano · Beginner · Booked by Hana')).toBeOnTheScreen();
});

it('opens a coming lesson', async () => {
  await renderStudent();

  await pressButton(/Fri 10:00–11:00/);

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('leads from the last note to all notes', async () => {
  await renderStudent();

  await pressButton('All notes');

  expect(getLastNavigation()).toEqual({ name: 'StudentNotes', params: { studentId: 'profile-1' } });
});

it('says when a suggestion can be repeated', async () => {
  await renderStudent();
  mockApi.onPost(`${PATH}/suggestions`).reply(204);
  mockApi.onGet(PATH).reply(200, buildStudent({ nextSuggestionAt: '2027-03-05T09:00+07:00' }));

  await pressButton('Suggest more lessons');

  expect(screen.getByText(/again from Fri 5 Mar, 09:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Suggest more lessons' })).toBeDisabled();
});

it('offers no suggestion for a learner who cannot be reached', async () => {
  await renderStudent({ isReachable: false });

  expect(screen.queryByText('Suggest more lessons')).not.toBeOnTheScreen();
});
