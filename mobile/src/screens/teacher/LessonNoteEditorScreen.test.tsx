import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { buildJob } from '@test/fixtures/bookings';
import { buildLocalFile, buildPdf, buildPhoto } from '@test/fixtures/media';
import { buildLessonNote } from '@test/fixtures/notes';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { LessonNoteEditorScreen } from './LessonNoteEditorScreen';

const NOTE_PATH = '/bookings/booking-1/note';

async function renderEditor() {
  await renderScreen(LessonNoteEditorScreen, { user: TEACHER, params: { bookingId: 'booking-1' } });
  await advanceTime(1);
}

async function attachPhoto() {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue([buildLocalFile()]);
  await pressButton('Add a photo, video or PDF');
  await pressButton('Choose from library');
}

beforeEach(() => {
  mockApi.onGet(NOTE_PATH).reply(200, { note: null, canEdit: true });
  mockApi.onPut(NOTE_PATH).reply(200, { note: buildLessonNote(), canEdit: true });
});

it('names the child, not the parent who booked', async () => {
  mockApi
    .onGet('/bookings/booking-1')
    .reply(200, buildJob({ learnerProfiles: [{ name: 'Mint' }] }));

  await renderEditor();

  expect(screen.getByText('Lesson note for Mint')).toBeOnTheScreen();
});

it('sends the text and the uploaded file', async () => {
  mockApi.onPost('/media').reply(201, buildPhoto());
  await renderEditor();
  await fillField('What to practise', 'Bars 1 to 8');
  await attachPhoto();

  await pressButton('Send note');

  expect(listRequests('put', NOTE_PATH)[0].body).toEqual({
    coveredText: '',
    practiceText: 'Bars 1 to 8',
    fileKeys: ['photo-1'],
    expectedRevision: 0,
  });
});

it('closes after sending', async () => {
  await renderEditor();
  await fillField('What we covered', 'Scales');

  await pressButton('Send note');

  expect(getLastNavigation()).toBe('back');
});

it('uploads a file as note media, which only the two participants can open', async () => {
  mockApi.onPost('/media').reply(201, buildPhoto());
  await renderEditor();

  await attachPhoto();

  expect(listRequests('post', '/media')).toMatchObject([{ query: { purpose: 'lesson_note' } }]);
});

it('refuses a text of 2001 characters', async () => {
  await renderEditor();
  await fillField('What we covered', 'a'.repeat(2001));

  await pressButton('Send note');

  expect(screen.getByText('Too long. The character limit is 2000.')).toBeOnTheScreen();
});

it('removes an attachment and keeps the rest of the note', async () => {
  const note = buildLessonNote({ attachments: [buildPdf(), buildPhoto()] });
  mockApi.onGet(NOTE_PATH).reply(200, { note, canEdit: true });
  await renderEditor();

  await pressButton('Remove Diploma.pdf');
  await pressButton('Save changes');

  expect(listRequests('put', NOTE_PATH)[0].body).toEqual({
    coveredText: 'สเกลซีเมเจอร์',
    practiceText: 'ฝึกทุกวัน',
    fileKeys: ['photo-1'],
    expectedRevision: 1,
  });
});

it('adds what another phone saved meanwhile, and saves again only when asked', async () => {
  await renderEditor();
  await fillField('What to practise', 'Bars 1 to 8');
  const note = buildLessonNote({ practiceText: '', attachments: [buildPhoto()] });
  mockApi.onGet(NOTE_PATH).reply(200, { note, canEdit: true });
  mockApi.onPut(NOTE_PATH).reply(replyWithError(409, 'lesson_note_changed'));

  await pressButton('Send note');
  expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
  await pressButton('Save changes');

  expect(listRequests('put', NOTE_PATH)[1].body).toEqual({
    coveredText: 'สเกลซีเมเจอร์',
    practiceText: 'Bars 1 to 8',
    fileKeys: ['photo-1'],
    expectedRevision: 1,
  });
});

it('refuses an empty note', async () => {
  await renderEditor();

  await pressButton('Send note');

  expect(screen.getByText('Write something or add a file')).toBeOnTheScreen();
});

it('cannot be sent during an upload', async () => {
  mockApi.onPost('/media').reply(replyNever);
  await renderEditor();

  await attachPhoto();

  expect(screen.getByRole('button', { name: 'Send note' })).toBeDisabled();
});

it('keeps the text when saving fails', async () => {
  mockApi.onPut(NOTE_PATH).reply(502);
  await renderEditor();
  await fillField('What we covered', 'Scales');

  await pressButton('Send note');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What we covered')).toHaveDisplayValue('Scales');
});

it('cannot be sent offline', async () => {
  await renderEditor();

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Send note' })).toBeDisabled();
});
