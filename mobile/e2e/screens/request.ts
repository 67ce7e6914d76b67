import { createAcceptedBooking } from '../support/bookings';
import { findText, pressButton, waitForContent } from '../support/pageActions';
import { findRadio, findStartTimes, openRequestForm } from '../support/requestForm';
import type { ScreenCase } from '../support/screenCases';

async function openSeededForm(page, { server }) {
  await openRequestForm(page, await server.getSeededUser('teacher@example.com'));
}

export const screenCases: ScreenCase[] = [
  { name: 'form-empty', account: 'newLearner', hasQueryStates: true, open: openSeededForm },
  {
    name: 'form',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      await openSeededForm(page, context);
      await findStartTimes(page).first().click();
    },
  },
  {
    name: 'long-day',
    account: 'learner',
    hasVariants: true,
    async open(page, { server }) {
      await openRequestForm(page, await server.getSeededUser('ploy@example.com'));
      await findRadio(page, 'Saturday 27 February').click();
    },
  },
  {
    name: 'series-and-payment',
    account: 'learner',
    hasVariants: true,
    async open(page, { server }) {
      const teacher = await server.createTeacher();
      const learner = await server.createUser();
      await createAcceptedBooking(server, { learner, teacher, startAt: '2027-03-15T10:00+07:00' });
      await openRequestForm(page, teacher);
      await findRadio(page, '10:00').click();
      await findRadio(page, '4 weeks').click();
      await page.getByRole('switch', { name: 'Use wallet' }).click();
      await findText(page, /^Left out/).waitFor();
      await findText(page, /^Cancel more than/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'calendar',
    account: 'learner',
    async open(page, context) {
      await openSeededForm(page, context);
      await pressButton(page, 'Choose a date');
    },
  },
  {
    name: 'full-day',
    account: 'newLearner',
    async open(page, { server }) {
      await openRequestForm(page, await server.createTeacher());
      await pressButton(page, 'Choose a date');
      await findRadio(page, 'Saturday 27 March 2027').click();
      await pressButton(page, 'Done');
      await pressButton(page, 'Send request');
    },
  },
  {
    name: 'no-free-time',
    account: 'newLearner',
    open: async (page, { server }) =>
      openRequestForm(page, await server.createTeacher({ rules: [] })),
  },
  {
    name: 'address-missing',
    account: 'newLearner',
    async open(page, context) {
      await openSeededForm(page, context);
      await findStartTimes(page).first().click();
      await pressButton(page, 'Send request');
    },
  },
  {
    name: 'address-list',
    account: 'learner',
    async open(page, context) {
      await openSeededForm(page, context);
      await page.getByRole('button', { name: /^Home/ }).click();
    },
  },
  {
    name: 'address-outside-radius',
    account: 'newLearner',
    async open(page, context) {
      await openSeededForm(page, context);
      await page.getByRole('button', { name: /^Lesson address/ }).click();
      await pressButton(page, 'Set the pin');
      await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 7 });
      await waitForContent(page);
      await page
        .getByRole('dialog', { name: 'Choose the location' })
        .getByTestId('map')
        .click({ position: { x: 30, y: 130 } });
      await pressButton(page, 'Confirm location');
      await findText(page, /travels up to/).waitFor();
    },
  },
  {
    name: 'address-pin',
    account: 'newLearner',
    async open(page, context) {
      await openSeededForm(page, context);
      await page.getByRole('button', { name: /^Lesson address/ }).click();
    },
  },
];
