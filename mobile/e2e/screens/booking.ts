import { chooseBookingMenuItem, createPaidBooking, requestBooking } from '../support/bookings';
import { findText, openScreen, openTab, pressButton, restartApp } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

function matchStatus(status) {
  return (booking) => booking.status === status && !booking.pendingReschedule;
}

function matchAction(action) {
  return (booking) => booking.allowedActions.includes(action);
}

function isSeriesLesson(booking) {
  return booking.seriesLength > 1;
}

async function openList(page, tabName) {
  await openTab(page, 'Bookings');
  await openTab(page, tabName);
}

async function openFirstMatch(page, { server, user }, isMatch) {
  const bookingPages = await Promise.all(
    ['upcoming', 'past', 'cancelled'].map((tab) =>
      server.callApi('GET', `/bookings?tab=${tab}`, { user }),
    ),
  );
  const booking = bookingPages.flatMap(({ items }) => items).find(isMatch);
  await openScreen(page, 'BookingDetail', { bookingId: booking.id });
}

async function chooseNewTime(page) {
  await chooseBookingMenuItem(page, 'Propose a new time');
  const times = page.getByRole('radio', { name: ':' });
  await times.first().click();
}

/** A case that opens the account's first matching booking, then calls `interact`. */
function buildDetailCase(account, name, isMatch, interact) {
  return {
    name: `${account}-${name}`,
    account,
    async open(page, context) {
      await openFirstMatch(page, context, isMatch);
      await interact?.(page);
    },
  };
}

export const screenCases: ScreenCase[] = [
  {
    name: 'list',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openList(page, 'Upcoming'),
  },
  { name: 'list-past', account: 'learner', open: (page) => openList(page, 'Past') },
  { name: 'list-cancelled', account: 'learner', open: (page) => openList(page, 'Cancelled') },
  { name: 'list-empty', account: 'newLearner', open: (page) => openList(page, 'Upcoming') },
  { name: 'list-teacher', account: 'teacher', open: (page) => openList(page, 'Upcoming') },
  { name: 'list-teacher-empty', account: 'newTeacher', open: (page) => openList(page, 'Upcoming') },

  {
    ...buildDetailCase('learner', 'travelling', matchStatus('travelling')),
    hasQueryStates: true,
    hasVariants: true,
  },
  ...['requested', 'accepted', 'paid', 'declined', 'cancelled', 'expired'].map((status) =>
    buildDetailCase('learner', status, matchStatus(status)),
  ),
  ...['requested', 'accepted', 'travelling', 'completed', 'cancelled'].map((status) =>
    buildDetailCase('teacher', status, matchStatus(status)),
  ),
  {
    name: 'learner-payment-expired',
    account: 'learner',
    async open(page, context) {
      await context.server.setTime('2027-02-26T09:20:00+07:00');
      await openFirstMatch(page, context, matchAction('regenerate'));
    },
  },
  buildDetailCase(
    'teacher',
    'series-request',
    (booking) => booking.status === 'requested' && isSeriesLesson(booking),
  ),
  {
    name: 'learner-teacher-absent',
    account: 'newLearner',
    async open(page, { server, user }) {
      await createPaidBooking(server, { learner: user, teacher: await server.createTeacher() });
      await server.setTime('2027-03-01T10:30:00+07:00');
      await restartApp(page);
      await openFirstMatch(page, { server, user }, matchStatus('paid'));
    },
  },
  {
    name: 'learner-counter-proposal',
    account: 'newLearner',
    async open(page, { server, user }) {
      const teacher = await server.createTeacher();
      const { id } = await requestBooking(server, { learner: user, teacher });
      const body = { newStartAt: '2027-03-01T12:00:00+07:00' };
      await server.callApi('POST', `/bookings/${id}/reschedules`, { user: teacher, body });
      await restartApp(page);
      await openScreen(page, 'BookingDetail', { bookingId: id });
    },
  },
  buildDetailCase('learner', 'completed', matchAction('review')),
  buildDetailCase('learner', 'reviewed', matchAction('edit_review')),
  {
    ...buildDetailCase('learner', 'proposal', matchAction('accept_reschedule')),
    hasVariants: true,
  },
  buildDetailCase('learner', 'series', isSeriesLesson, (page) =>
    findText(page, /weekly lessons$/).scrollIntoViewIfNeeded(),
  ),
  buildDetailCase('learner', 'menu', isSeriesLesson, (page) => pressButton(page, 'More options')),
  buildDetailCase('learner', 'cancel-lesson', isSeriesLesson, (page) =>
    chooseBookingMenuItem(page, 'Cancel this lesson'),
  ),
  buildDetailCase('learner', 'cancel-series', isSeriesLesson, (page) =>
    chooseBookingMenuItem(page, 'Cancel several lessons'),
  ),
  buildDetailCase('learner', 'reschedule', isSeriesLesson, chooseNewTime),
  buildDetailCase('learner', 'proposal-sent', isSeriesLesson, async (page) => {
    await chooseNewTime(page);
    await page.getByRole('button', { name: /^Propose .*\d$/ }).click();
    await findText(page, 'Withdraw proposal').waitFor();
  }),
];
