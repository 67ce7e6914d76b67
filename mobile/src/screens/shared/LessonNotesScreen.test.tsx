import { screen, userEvent } from '@testing-library/react-native';

import { MINT } from '@test/fixtures/learnerProfiles';
import { buildLessonNote } from '@test/fixtures/notes';
import { FAILED_TRANSLATION } from '@test/fixtures/translations';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { LessonNotesScreen } from './LessonNotesScreen';

async function renderNotes(notes) {
  mockApi.onGet('/lesson-notes').reply(200, buildPage(notes));
  await renderScreen(LessonNotesScreen);
}

it('explains lesson notes when there are none', async () => {
  await renderNotes([]);

  expect(await screen.findByText('No lesson notes yet')).toBeOnTheScreen();
});

it('switches a note to its original, also offline', async () => {
  await renderNotes([buildLessonNote()]);
  await screen.findByText('The C major scale');
  disconnectNetwork();

  await pressButton('Show original');

  expect(screen.getByText('สเกลซีเมเจอร์')).toBeOnTheScreen();
});

it('shows the original with a badge when the translation failed', async () => {
  await renderNotes([buildLessonNote({ practiceTranslation: FAILED_TRANSLATION })]);

  expect(await screen.findByText('ฝึกทุกวัน')).toBeOnTheScreen();
  expect(screen.getByText('Translation unavailable')).toBeOnTheScreen();
});

it("opens a note's booking", async () => {
  await renderNotes([buildLessonNote()]);

  await userEvent.press(await screen.findByText('Piano with Ploy'));

  expect(getLastNavigation()).toEqual({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('filters the notes by learner', async () => {
  mockApi.onGet('/me/learner-profiles').reply(200, buildPage([MINT]));
  await renderNotes([buildLessonNote({ learnerProfiles: [MINT] })]);

  await pressControl('radio', 'Mint');

  expect(listRequests('get', '/lesson-notes').at(-1).query.learnerProfileId).toBe('profile-1');
});
