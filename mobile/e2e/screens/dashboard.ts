import { createAcceptedBooking, finishLesson, requestBooking } from '../support/bookings';
import { findText, openScreen, openTab, pressButton, restartApp } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

/**
 * Returns a weekly request whose second date follows a lesson 16 km away, and whose third is taken.
 * Today's early lesson is overdue.
 */
async function arrangeTightTravel({ server, user: teacher }) {
  const rules = [0, 4].map((weekday) => ({ weekday, startMin: 420, endMin: 840 }));
  await server.callApi('PUT', '/me/availability', {
    user: teacher,
    body: { rules, exceptions: [] },
  });
  const options = { learner: await server.createUser(), teacher, paymentMethod: 'cash' };
  await server.setTime('2027-02-26T06:00:00+07:00');
  await createAcceptedBooking(server, { ...options, startAt: '2027-02-26T07:00:00+07:00' });
  await server.setTime('2027-02-26T09:00:00+07:00');
  const series = { lat: 13.673, startAt: '2027-03-01T11:30:00+07:00', weekCount: 4 };
  const request = await requestBooking(server, { ...options, ...series });
  for (const startAt of ['2027-03-08T10:00:00+07:00', '2027-03-15T11:30:00+07:00']) {
    await createAcceptedBooking(server, { ...options, lat: 13.817, startAt });
  }
  return request;
}

export const screenCases: ScreenCase[] = [
  {
    name: 'today',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openTab(page, 'Dashboard'),
  },
  {
    name: 'earnings',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'Earnings'),
  },
  {
    name: 'later-today',
    account: 'teacher',
    hasVariants: true,
    open: (page) =>
      findText(page, /^(No photos|Photos OK)$/)
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'finish-lesson',
    account: 'teacher',
    open: (page) => pressButton(page, 'Finish the lesson'),
  },
  {
    name: 'tight-travel',
    account: 'newTeacher',
    hasVariants: true,
    async open(page, context) {
      await arrangeTightTravel(context);
      await restartApp(page);
      await findText(page, /only 30 min/).waitFor();
    },
  },
  {
    name: 'tight-travel-request',
    account: 'newTeacher',
    async open(page, context) {
      const request = await arrangeTightTravel(context);
      await restartApp(page);
      await openScreen(page, 'BookingDetail', { bookingId: request.id });
      await findText(page, /only 30 min/).waitFor();
    },
  },
  {
    name: 'setup',
    account: 'newTeacher',
    open: (page) => findText(page, 'Set your hours').waitFor(),
  },
  {
    name: 'debt',
    account: 'newTeacher',
    async open(page, { server, user }) {
      const learner = await server.createUser();
      const rules = [{ weekday: 0, startMin: 600, endMin: 1200 }];
      await server.callApi('PUT', '/me/availability', { user, body: { rules, exceptions: [] } });
      // The fees of two long cash lessons for ten learners exceed the debt limit.
      const options = {
        learner,
        teacher: user,
        paymentMethod: 'cash',
        durationMin: 240,
        learnerCount: 10,
      };
      for (const startAt of ['2027-03-01T10:00:00+07:00', '2027-03-01T15:00:00+07:00']) {
        const booking = await createAcceptedBooking(server, { ...options, startAt });
        await finishLesson(server, booking, user);
      }
      await findText(page, 'Cash bookings are paused').waitFor();
    },
  },
];
