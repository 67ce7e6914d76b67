import { createAcceptedBooking, finishLesson } from '../support/bookings';
import { findText, openScreen, openTab, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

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
