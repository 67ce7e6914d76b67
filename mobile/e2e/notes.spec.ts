import { expect } from '@playwright/test';

import { createCompletedBooking } from './support/bookings';
import { test } from './support/fixtures';
import { chooseFile, PHOTO_FILE } from './support/media';
import { findText, openScreen, pressButton } from './support/pageActions';

test('a lesson note reaches the learner in their language', async ({ server, openApp }) => {
  const learner = await server.createUser({ language: 'th' });
  const teacher = await server.createTeacher();
  const booking = await createCompletedBooking(server, { learner, teacher });
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);
  await openScreen(learnerPage, 'LessonNotes');
  await openScreen(teacherPage, 'BookingDetail', { bookingId: booking.id });

  await findText(teacherPage, 'Write a lesson note').click();
  await teacherPage
    .getByRole('textbox', { name: 'What we covered' })
    .fill('The C major scale with both hands, and the opening of Ode to Joy.');
  await pressButton(teacherPage, 'Add a photo, video or PDF');
  await chooseFile(teacherPage, 'Choose from library', PHOTO_FILE);
  await expect(findText(teacherPage, 'Uploaded')).toBeVisible();
  await pressButton(teacherPage, 'Send note');

  await expect(findText(learnerPage, 'สเกลซีเมเจอร์สองมือ และท่อนแรกของเพลง Ode to Joy')).toBeVisible();
  await expect(learnerPage.getByRole('button', { name: 'drums-stage.jpg' })).toBeVisible();
});
