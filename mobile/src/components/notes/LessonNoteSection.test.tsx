import { screen, userEvent } from '@testing-library/react-native';

import { buildLessonNote } from '@test/fixtures/notes';
import { NO_TRANSLATION } from '@test/fixtures/translations';
import { LEARNER, TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { advanceTime, getLastNavigation, renderScreen } from '@test/renderScreen';

import { LessonNoteSection } from './LessonNoteSection';

async function renderSection(user, bookingNote) {
  mockApi.onGet('/bookings/booking-1/note').reply(200, bookingNote);
  await renderScreen(() => <LessonNoteSection bookingId="booking-1" />, { user });
  await advanceTime(1);
}

it('shows the learner nothing until there is a note', async () => {
  await renderSection(LEARNER, { note: null, canEdit: false });

  expect(screen.queryByText('Lesson note')).not.toBeOnTheScreen();
});

it('leads the teacher to the editor', async () => {
  await renderSection(TEACHER, { note: null, canEdit: true });

  await userEvent.press(screen.getByText('Write a lesson note'));

  expect(getLastNavigation()).toEqual({
    name: 'LessonNoteEditor',
    params: { bookingId: 'booking-1' },
  });
});

it('shows no badge on a note that needs no translation', async () => {
  const note = buildLessonNote({
    coveredTranslation: NO_TRANSLATION,
    practiceTranslation: NO_TRANSLATION,
  });

  await renderSection(TEACHER, { note, canEdit: true });

  expect(screen.getByText('สเกลซีเมเจอร์')).toBeOnTheScreen();
  expect(screen.queryByText('Translated')).not.toBeOnTheScreen();
});
