import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { findText, openScreen, pressButton } from './support/pageActions';

test('a Thai bio is translated while it is on screen, and keeps its original', async ({
  server,
  openApp,
}) => {
  const teacher = await server.createTeacher({ language: 'th', bio: 'ครูกีตาร์คลาสสิก' });
  const page = await openApp(await server.createUser());

  await openScreen(page, 'TeacherProfile', { teacherId: teacher.id });

  await expect(findText(page, 'Classical guitar teacher').last()).toBeVisible();
  await pressButton(page, 'Show original');
  await expect(findText(page, 'ครูกีตาร์คลาสสิก').last()).toBeVisible();
});
