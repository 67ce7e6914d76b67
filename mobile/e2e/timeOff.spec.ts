import { expect } from '@playwright/test';

import { createPaidBooking, requestBooking } from './support/bookings';
import { test } from './support/fixtures';
import { findText, openScreen, openTab, pressButton } from './support/pageActions';
import { findRadio } from './support/requestForm';

const WEEKDAYS = [0, 1, 2, 3, 4];
const MONDAY_AND_TUESDAY = [0, 1];
const START_TIMES = ['10:00', '11:30', '14:00', '15:30', '17:00'];

/** Five students a day, each with three paid weekly lessons from the week of 1 March. */
async function createFullyBookedTeacher(server, weekdays) {
  const rules = weekdays.map((weekday) => ({ weekday, startMin: 600, endMin: 1080 }));
  const teacher = await server.createTeacher({ rules });
  const learners = [];
  for (const weekday of weekdays) {
    for (const time of START_TIMES) {
      const learner = await server.createUser({ name: `Student${learners.length + 1}` });
      const startAt = `2027-03-0${weekday + 1}T${time}:00+07:00`;
      await createPaidBooking(server, { learner, teacher, startAt, weekCount: 3 });
      learners.push(learner);
    }
  }
  return { teacher, learners };
}

async function countTaps(page, performTaps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  await performTaps();
  await expect(findText(page, 'Saved. We have told your learners.')).toBeVisible();
  return page.evaluate(() => window.tapCount);
}

async function writeMessage(page, message) {
  await page.getByRole('textbox', { name: 'Message to your learners' }).click();
  await page.keyboard.insertText(message);
}

test('a holiday over 50 lessons takes 7 taps, and reaches a learner', async ({
  server,
  openApp,
}) => {
  const { teacher, learners } = await createFullyBookedTeacher(server, WEEKDAYS);
  const page = await openApp(teacher);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Take time off');
    await pressButton(page, 'Next month');
    await page.getByRole('checkbox', { name: 'Monday 1 March' }).click();
    await page.getByRole('checkbox', { name: 'Sunday 14 March' }).click();
    await pressButton(page, 'Save');
    await writeMessage(page, 'I am away for two weeks.');
    await pressButton(page, 'Take time off and cancel 50 lessons');
  });

  expect(tapCount).toBe(7);
  const learnerPage = await openApp(learners[0]);
  await openScreen(learnerPage, 'Notifications');
  await expect(findText(learnerPage, /Lessons cancelled: 2.*฿1,200/)).toBeVisible();
  await expect(findText(learnerPage, 'I am away for two weeks.')).toBeVisible();
});

test('a sick day takes 4 taps, and its times stay off sale', async ({ server, openApp }) => {
  const { teacher, learners } = await createFullyBookedTeacher(server, MONDAY_AND_TUESDAY);
  await server.setTime('2027-03-01T07:30:00+07:00');
  const page = await openApp(teacher);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Take time off');
    await pressButton(page, 'Save');
    await writeMessage(page, 'I have a fever.');
    await pressButton(page, 'Take time off and cancel 5 lessons');
  });

  expect(tapCount).toBe(4);
  await expect(findText(page, 'No more lessons today')).toBeVisible();
  const slotsRoute = `/teachers/${teacher.id}/slots?fromDate=2027-03-01&toDate=2027-03-01&durationMin=60`;
  const { days } = await server.callApi('GET', slotsRoute, { user: learners[0] });
  expect(days[0].startTimes).toEqual([]);
});

test('the week shows a request that arrives while a day is taken off', async ({
  server,
  openApp,
}) => {
  const teacher = await server.createTeacher();
  await createPaidBooking(server, { learner: await server.createUser(), teacher });
  const page = await openApp(teacher);
  await openTab(page, 'Bookings');
  await findRadio(page, 'Week').click();
  await findText(page, '0 lessons').waitFor();
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(130, 400, { steps: 8 });
  await page.mouse.up();
  await pressButton(page, 'Monday 1 March · Take time off');
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: 'Hana' }).waitFor();

  const learner = await server.createUser({ name: 'Leo' });
  await requestBooking(server, { learner, teacher, startAt: '2027-03-01T13:00:00+07:00' });
  await pressButton(page, 'Take time off and cancel 1 lesson');
  await page.getByRole('checkbox', { name: /Leo.*New/ }).click();
  await pressButton(page, 'Take time off and cancel 1 lesson');

  await expect(page.getByRole('button', { name: 'Time off · Mon 1 Mar' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Hana · / })).toBeHidden();
  await expect(page.getByRole('button', { name: /^Leo · .*Requested/ })).toBeVisible();
});
