import { openThread } from './chat';
import { openScreen, pressButton } from './pageActions';

export async function openSafetySheet(page, server, user, otherUser) {
  await openThread(page, server, user, otherUser);
  await page.getByRole('button', { name: /Writes in/ }).click();
}

/** Blocks the default teacher, Ploy, from her open safety sheet. */
export async function blockTeacher(page) {
  await pressButton(page, 'Block Ploy');
  await pressButton(page, 'Block');
}

/** Opens the seeded teacher's first work sample in the viewer. */
export async function openWorkSample(page, server) {
  const teacher = await server.getSeededUser('teacher@example.com');
  await openScreen(page, 'TeacherProfile', { teacherId: teacher.id });
  await page
    .getByRole('button', { name: /^Photo/ })
    .first()
    .click();
}
