import { payWithdrawal } from './admin';
import { createPaidBooking, finishLesson, requestBooking } from './bookings';
import { createConversation } from './chat';
import { requestWithdrawal } from './wallet';

const buildTabRoute = (screen) => () => ['Tabs', { screen }];
const buildRoute = (name) => () => [name];
const getBookingRoute = ({ booking }) => ['BookingDetail', { bookingId: booking.id }];
const getThreadRoute = ({ conversation }) => ['ChatThread', { conversationId: conversation.id }];

/**
 * One story, in order. `apply` makes a change through the API, and may return records for the later
 * rows. `learner` and `teacher` give a screen on which that user must see the change, also offline
 * unless the screen `needsConnection`.
 */
export const CHANGES = [
  {
    name: 'a favourite is saved on another phone',
    learner: buildTabRoute('Favourites'),
    async apply({ server, learner, teacher }) {
      await server.callApi('PUT', `/favourites/${teacher.id}`, { user: learner });
    },
  },
  {
    name: 'the learner requests a lesson',
    learner: buildTabRoute('Bookings'),
    teacher: buildTabRoute('Dashboard'),
    async apply({ server, learner, teacher }) {
      return { booking: await requestBooking(server, { learner, teacher }) };
    },
  },
  {
    name: 'the teacher accepts',
    learner: buildRoute('Notifications'),
    async apply({ server, teacher, booking }) {
      await server.callApi('POST', `/bookings/${booking.id}/accept`, { user: teacher });
    },
  },
  {
    name: 'a transfer is claimed on another phone',
    learner: getBookingRoute,
    async apply({ server, learner: user, booking }) {
      const payment = await server.callApi('POST', `/bookings/${booking.id}/payments`, { user });
      await server.callApi('PUT', `/payments/${payment.id}/claim`, { user, body: {} });
    },
  },
  {
    name: 'the bank confirms the payment',
    learner: getBookingRoute,
    teacher: buildTabRoute('Bookings'),
    async apply({ server, learner }) {
      await server.payLatestQr(learner);
    },
  },
  {
    name: 'the teacher sends a first message',
    learner: buildTabRoute('ChatList'),
    async apply({ server, learner, teacher, sendMessage }) {
      const conversation = await createConversation(server, learner, teacher);
      await sendMessage(teacher, conversation, 'Please bring your book');
      return { conversation };
    },
  },
  {
    name: 'the lesson is moved',
    learner: getBookingRoute,
    teacher: getThreadRoute,
    async apply({ server, learner, teacher, booking }) {
      const proposal = await server.callApi('POST', `/bookings/${booking.id}/reschedules`, {
        user: learner,
        body: { newStartAt: '2027-03-01T12:00:00+07:00' },
      });
      await server.callApi('POST', `/reschedules/${proposal.id}/accept`, { user: teacher });
      return { booking: await server.callApi('GET', `/bookings/${booking.id}`, { user: learner }) };
    },
  },
  {
    name: 'the teacher finishes the lesson',
    teacher: getBookingRoute,
    needsConnection: true,
    async apply({ server, teacher, booking, advanceClock }) {
      await advanceClock(booking.endAt);
      await finishLesson(server, booking, teacher);
    },
  },
  {
    name: 'the teacher writes a note',
    learner: getBookingRoute,
    async apply({ server, teacher, booking }) {
      const body = { practiceText: 'Scales, ten minutes a day' };
      await server.callApi('PUT', `/bookings/${booking.id}/note`, { user: teacher, body });
    },
  },
  {
    name: 'the learner writes a review',
    teacher: ({ teacher }) => ['TeacherProfile', { teacherId: teacher.id }],
    needsConnection: true,
    async apply({ server, learner, booking }) {
      const body = { stars: 4, text: 'Patient and clear' };
      await server.callApi('PUT', `/bookings/${booking.id}/review`, { user: learner, body });
    },
  },
  {
    name: 'the clock releases the earning',
    teacher: buildRoute('Wallet'),
    apply: ({ advanceClock }) => advanceClock('2027-03-05T09:00:00+07:00'),
  },
  {
    name: 'staff pay a withdrawal',
    teacher: buildRoute('Wallet'),
    async apply({ server, teacher, admin }) {
      const { id } = await requestWithdrawal(server, teacher);
      await payWithdrawal(server, admin, id);
    },
  },
  {
    name: 'the learner books again',
    teacher: buildRoute('Notifications'),
    async apply({ server, learner, teacher }) {
      const startAt = '2027-03-08T10:00:00+07:00';
      return { booking: await createPaidBooking(server, { learner, teacher, startAt }) };
    },
  },
  {
    name: 'the teacher cancels',
    learner: getBookingRoute,
    async apply({ server, teacher, booking }) {
      const body = { expectedRefundSatang: 60_000 };
      await server.callApi('POST', `/bookings/${booking.id}/cancel`, { user: teacher, body });
    },
  },
  {
    name: 'the learner books four weeks',
    teacher: buildRoute('Students'),
    needsConnection: true,
    async apply({ server, learner, teacher }) {
      const terms = { startAt: '2027-03-08T12:00:00+07:00', weekCount: 4 };
      return { booking: await createPaidBooking(server, { learner, teacher, ...terms }) };
    },
  },
  {
    name: 'the teacher takes the second week off',
    learner: ({ booking }) => ['Series', { bookingId: booking.id }],
    teacher: buildTabRoute('Availability'),
    needsConnection: true,
    async apply({ server, teacher: user }) {
      const { items } = await server.callApi('GET', '/bookings?tab=upcoming', { user });
      const body = {
        fromDate: '2027-03-15',
        toDate: '2027-03-15',
        cancelBookingIds: [items[1].id],
      };
      await server.callApi('POST', '/me/time-off', { user, body });
    },
  },
  {
    name: 'the teacher finishes the first week',
    teacher: buildRoute('Statements'),
    needsConnection: true,
    async apply({ server, teacher, booking, advanceClock }) {
      await advanceClock(booking.endAt);
      await finishLesson(server, booking, teacher);
    },
  },
  {
    name: 'staff remove a reported message',
    learner: getThreadRoute,
    async apply({ server, learner: user, admin, conversation }) {
      const route = `/conversations/${conversation.id}/messages`;
      const { items } = await server.callApi('GET', route, { user });
      const body = { targetKind: 'message', targetId: items[0].id, category: 'spam' };
      const report = await server.callApi('POST', '/reports', { user, body });
      await server.callApi('POST', `/admin/reports/${report.id}/resolve`, {
        user: admin,
        body: { resolution: 'remove_message', reason: 'An advertisement' },
      });
    },
  },
  {
    name: 'the teacher blocks the learner',
    learner: getThreadRoute,
    async apply({ server, learner, teacher }) {
      await server.callApi('PUT', `/blocks/${learner.id}`, { user: teacher });
    },
  },
  {
    name: 'the teacher unblocks the learner',
    learner: getThreadRoute,
    async apply({ server, learner, teacher }) {
      await server.callApi('DELETE', `/blocks/${learner.id}`, { user: teacher });
    },
  },
  {
    name: 'the learner takes a new name',
    teacher: buildTabRoute('ChatList'),
    async apply({ server, learner }) {
      await server.callApi('PATCH', '/me', { user: learner, body: { name: 'Hanako' } });
    },
  },
  {
    name: 'another teacher writes',
    async apply({ server, learner, sendMessage, viewer }) {
      const otherTeacher = await server.createTeacher({ name: 'Anan K.' });
      await server.callApi('PUT', `/favourites/${otherTeacher.id}`, { user: learner });
      const conversation = await createConversation(server, viewer, otherTeacher);
      await sendMessage(otherTeacher, conversation, 'I have a free hour on Friday');
      await sendMessage(viewer, conversation, 'Thank you');
      const { email } = await server.callApi('GET', '/me', { user: otherTeacher });
      return { otherTeacher, otherEmail: email, conversation };
    },
  },
  {
    name: 'staff suspend that teacher',
    learner: buildTabRoute('Search'),
    teacher: getThreadRoute,
    async apply({ server, admin, otherTeacher }) {
      const body = { reason: 'Under review' };
      await server.callApi('POST', `/admin/users/${otherTeacher.id}/suspend`, {
        user: admin,
        body,
      });
    },
  },
  {
    name: 'staff restore that teacher',
    learner: buildTabRoute('Favourites'),
    async apply({ server, admin, otherTeacher }) {
      const body = { reason: 'Cleared' };
      await server.callApi('POST', `/admin/users/${otherTeacher.id}/restore`, {
        user: admin,
        body,
      });
    },
  },
  {
    name: 'that teacher deletes the account',
    learner: getThreadRoute,
    async apply({ server, otherEmail }) {
      await server.callApi('DELETE', '/me', { user: await server.getSeededUser(otherEmail) });
    },
  },
];
