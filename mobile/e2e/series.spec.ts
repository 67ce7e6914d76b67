import { expect } from '@playwright/test';

import { createPaidBooking, finishLesson } from './support/bookings';
import { test } from './support/fixtures';
import { findText, pressButton } from './support/pageActions';
import { findRadio } from './support/requestForm';

const MONDAYS_AND_TUESDAYS = [0, 1].map((weekday) => ({ weekday, startMin: 480, endMin: 1200 }));

/** Hana has paid for Mint's piano lessons with Ploy, on Mondays at 10:00 from 1 March. */
async function arrangeTerm(server, weekCount) {
  const learner = await server.createUser();
  const teacher = await server.createTeacher({ language: 'en', rules: MONDAYS_AND_TUESDAYS });
  const body = { name: 'Mint', birthYear: 2020, level: 'beginner' };
  const mint = await server.callApi('POST', '/me/learner-profiles', { user: learner, body });
  const terms = { weekCount, learnerProfileIds: [mint.id] };
  const { id } = await createPaidBooking(server, { learner, teacher, ...terms });

  async function listLessons() {
    const series = await server.callApi('GET', `/bookings/${id}/series`, { user: learner });
    return series.lessons.map((lesson) => lesson.booking);
  }
  return { learner, teacher, listLessons };
}

test('ten weeks move in six taps and one answer', async ({ server, openApp }) => {
  const { learner, teacher, listLessons } = await arrangeTerm(server, 10);
  const page = await openApp(learner);
  const teacherPage = await openApp(teacher);

  await page.getByRole('button', { name: 'Piano with Ploy' }).click();
  await pressButton(page, 'Change the time');
  await findRadio(page, 'Tuesday 2 March').click();
  await page.getByRole('tab', { name: 'Afternoon' }).click();
  await findRadio(page, '16:00').click();
  await pressButton(page, 'Propose Tuesdays at 16:00');

  await pressButton(teacherPage, 'Answer');
  await expect(findText(teacherPage, /^At the new time: 2\sMar, .* 4\sMay$/)).toBeVisible();
  await pressButton(teacherPage, 'Accept change');

  await expect(page.getByRole('heading', { name: 'Tuesdays at 16:00' })).toBeVisible();
  const startTimes = (await listLessons()).map((lesson) => lesson.startAt.slice(11));
  expect(startTimes).toEqual(Array(10).fill('09:00:00Z'));
});

test('the next term is requested from Home in two taps', async ({ server, openApp }) => {
  const { learner, teacher, listLessons } = await arrangeTerm(server, 4);
  for (const lesson of (await listLessons()).slice(0, 2)) {
    await finishLesson(server, lesson, teacher);
  }
  const page = await openApp(learner);

  await pressButton(page, 'Continue on Mondays');
  await pressButton(page, 'Send request');

  await expect(findText(page, 'Mint, 7')).toBeVisible();
  await expect(findText(page, '29 Mar to 19 Apr')).toBeVisible();
});
