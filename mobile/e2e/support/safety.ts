import { openThread } from './chat';
import { pressButton } from './pageActions';

export async function openSafetySheet(page, server, user, otherUser) {
  await openThread(page, server, user, otherUser);
  await page.getByRole('button', { name: /Writes in/ }).click();
}

/** Blocks the default teacher, Ploy, from her open safety sheet. */
export async function blockTeacher(page) {
  await pressButton(page, 'Block Ploy');
  await pressButton(page, 'Block');
}
