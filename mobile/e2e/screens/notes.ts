import { expect } from '@playwright/test';

import { chooseFile, PHOTO_FILE } from '../support/media';
import { findText, openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function openEditor(page, { server, user }) {
  const { items } = await server.callApi('GET', '/bookings?role=teacher&tab=past', { user });
  await openScreen(page, 'LessonNoteEditor', { bookingId: items[0].id });
}

export const screenCases: ScreenCase[] = [
  {
    name: 'list',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'LessonNotes'),
  },
  { name: 'list-empty', account: 'newLearner', open: (page) => openScreen(page, 'LessonNotes') },
  { name: 'editor', account: 'teacher', hasQueryStates: true, hasVariants: true, open: openEditor },
  {
    name: 'editor-attachment',
    account: 'teacher',
    async open(page, context) {
      await openEditor(page, context);
      await page.getByRole('textbox', { name: 'What we covered' }).fill('The chords G, C and D.');
      await pressButton(page, 'Add a photo, video or PDF');
      await chooseFile(page, 'Choose from library', PHOTO_FILE);
      await expect(findText(page, 'drums-stage.jpg')).toBeVisible();
    },
  },
];
