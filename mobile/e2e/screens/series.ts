import { createAcceptedBooking, createPaidBooking, requestBooking } from '../support/bookings';
import { findText, openScreen, pressButton, restartApp } from '../support/pageActions';
import { findRadio, openRequestForm } from '../support/requestForm';
import type { ScreenCase } from '../support/screenCases';

/** The next of Mint's piano lessons with Ploy, on Sundays at 09:00. Two are left. */
async function findPianoLesson({ server, user }) {
  const { items } = await server.callApi('GET', '/me/teachers', { user });
  return items.find((item) => item.continuedStartAt).booking;
}

async function openPianoSeries(page, context) {
  await openScreen(page, 'Series', { bookingId: (await findPianoLesson(context)).id });
}

/** Eight Mondays at 10:00, of which the third cannot move to 12:00. */
async function createTermWithTakenWeek(server, learner) {
  const teacher = await server.createTeacher();
  const startAt = '2027-03-15T12:00:00+07:00';
  await createPaidBooking(server, { learner: await server.createUser(), teacher, startAt });
  return { teacher, booking: await createPaidBooking(server, { learner, teacher, weekCount: 8 }) };
}

export const screenCases: ScreenCase[] = [
  {
    name: 'home',
    account: 'learner',
    hasVariants: true,
    open: (page) => findText(page, 'Continue on Sundays').scrollIntoViewIfNeeded(),
  },
  {
    name: 'screen',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: openPianoSeries,
  },
  {
    name: 'cancel',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      await openPianoSeries(page, context);
      await pressButton(page, 'Cancel lessons');
      await page.getByRole('checkbox', { name: 'Sun 7 Mar' }).click();
    },
  },
  {
    name: 'move',
    account: 'newLearner',
    hasVariants: true,
    async open(page, { server, user }) {
      const { booking } = await createTermWithTakenWeek(server, user);
      await restartApp(page);
      await openScreen(page, 'Series', { bookingId: booking.id });
      await pressButton(page, 'Change the time');
      await findRadio(page, '12:00').click();
      await findText(page, '7 of 8 lessons will move').waitFor();
    },
  },
  {
    name: 'proposal',
    account: 'newLearner',
    async open(page, { server, user }) {
      const { teacher, booking } = await createTermWithTakenWeek(server, user);
      const body = { newStartAt: '2027-03-01T12:00:00+07:00', includeFollowing: true };
      await server.callApi('POST', `/bookings/${booking.id}/reschedules`, { user: teacher, body });
      await restartApp(page);
      await openScreen(page, 'BookingDetail', { bookingId: booking.id });
    },
  },
  {
    name: 'continue',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    async open(page, context) {
      await openScreen(page, 'ContinueLessons', { bookingId: (await findPianoLesson(context)).id });
    },
  },
  {
    name: 'continued',
    account: 'newLearner',
    async open(page, { server, user }) {
      const terms = { learner: user, teacher: await server.createTeacher(), weekCount: 4 };
      const booking = await createPaidBooking(server, terms);
      await requestBooking(server, { ...terms, startAt: '2027-03-29T10:00:00+07:00' });
      await restartApp(page);
      await openScreen(page, 'ContinueLessons', { bookingId: booking.id });
    },
  },
  {
    name: 'unpaid',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      const booking = await createAcceptedBooking(server, { learner: user, teacher, weekCount: 4 });
      await server.setTime('2027-02-26T09:20:00+07:00');
      const startAt = '2027-03-15T10:00:00+07:00';
      await createPaidBooking(server, { learner: await server.createUser(), teacher, startAt });
      await restartApp(page);
      await openScreen(page, 'Series', { bookingId: booking.id });
    },
  },
  {
    name: 'request',
    account: 'learner',
    hasVariants: true,
    async open(page, { server }) {
      const rules = [{ weekday: 6, startMin: 540, endMin: 720 }];
      await openRequestForm(page, await server.createTeacher({ name: 'Jib N.', rules }));
      await findRadio(page, '09:00').click();
      await page.getByRole('checkbox', { name: 'Mint, 7' }).click();
      await findRadio(page, '4 weeks').click();
      await page.getByRole('checkbox', { name: '7 Mar' }).click();
      await findText(page, /^Write in your own language/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'request-blocked',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      await server.callApi('PUT', `/blocks/${user.id}`, { user: teacher });
      await openRequestForm(page, teacher);
      await findText(page, 'You cannot book Ploy').waitFor();
    },
  },
  {
    name: 'learners',
    account: 'learner',
    hasQueryStates: true,
    open: (page) => openScreen(page, 'LearnerProfiles'),
  },
  {
    name: 'learner-new',
    account: 'newLearner',
    hasVariants: true,
    async open(page) {
      await openScreen(page, 'LearnerProfiles');
      await pressButton(page, 'Add a learner');
    },
  },
];
