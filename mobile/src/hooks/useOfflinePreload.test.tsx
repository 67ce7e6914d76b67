import { CHAT_KEYS } from '@/api/chatCache';
import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildBooking } from '@test/fixtures/bookings';
import { buildConversation, buildConversationSummary } from '@test/fixtures/chat';
import { buildTeacher } from '@test/fixtures/teachers';
import { TEACHER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { BOOKING_KEYS } from './useBookings';
import { useOfflinePreload } from './useOfflinePreload';
import { TEACHER_KEYS } from './useTeachers';

const FIRST_LESSON = buildBooking({ id: 'first', status: 'paid', startAt: '2027-03-01T03:00:00Z' });
const SECOND_LESSON = { ...FIRST_LESSON, id: 'second', startAt: '2027-03-08T03:00:00Z' };
const THIRD_LESSON = { ...FIRST_LESSON, id: 'third', startAt: '2027-03-15T03:00:00Z' };

let queryClient;

function mockUpcomingBookings(bookings) {
  mockApi.onGet('/bookings').reply(200, buildPage(bookings));
  for (const booking of bookings) mockApi.onGet(`/bookings/${booking.id}`).reply(200, booking);
}

function Preload() {
  useOfflinePreload();
  return null;
}

async function renderPreload(options) {
  ({ queryClient } = await renderScreen(Preload, options));
  await openSocket();
  await advanceTime(100);
}

async function reportBookingChange() {
  mockApi.resetHistory();
  await emitDataChange('bookings');
  await advanceTime(100);
}

function getCachedBooking(bookingId) {
  return queryClient.getQueryData(BOOKING_KEYS.detail(bookingId));
}

it("caches the next 14 days' bookings and their teacher", async () => {
  mockUpcomingBookings([FIRST_LESSON, SECOND_LESSON, THIRD_LESSON]);
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher());

  await renderPreload();

  expect(['first', 'second', 'third'].filter(getCachedBooking)).toEqual(['first', 'second']);
  expect(queryClient.getQueryData(TEACHER_KEYS.detail('teacher-1'))).toEqual(buildTeacher());
});

it('follows the pages of the list to the end of the 14 days', async () => {
  mockApi.onGet('/bookings').replyOnce(200, buildPage([FIRST_LESSON], 'page-2'));
  mockApi.onGet('/bookings').reply(200, buildPage([SECOND_LESSON, THIRD_LESSON], 'page-3'));

  await renderPreload();
  await advanceTime(100);

  const cursors = listRequests('get', '/bookings').map(({ query }) => query.cursor);
  expect(cursors).toEqual([undefined, 'page-2']);
});

it('refetches only the booking that was moved', async () => {
  mockUpcomingBookings([FIRST_LESSON, SECOND_LESSON]);
  await renderPreload();
  mockUpcomingBookings([FIRST_LESSON, { ...SECOND_LESSON, startAt: '2027-03-22T03:00:00Z' }]);

  await reportBookingChange();

  expect(getCachedBooking('second').startAt).toBe('2027-03-22T03:00:00Z');
  expect(listRequests('get', '/bookings/first')).toEqual([]);
});

it('refetches a cached booking that has left the list', async () => {
  mockUpcomingBookings([FIRST_LESSON]);
  await renderPreload();
  mockUpcomingBookings([]);
  mockApi.onGet('/bookings/first').reply(200, { ...FIRST_LESSON, status: 'cancelled' });

  await reportBookingChange();

  expect(getCachedBooking('first').status).toBe('cancelled');
});

it('caches three weeks for a teacher', async () => {
  await renderPreload({ user: TEACHER });

  const weekStarts = listRequests('get', '/me/week').map(({ query }) => query.fromDate);
  expect(weekStarts).toEqual(['2027-02-22', '2027-03-01', '2027-03-08']);
});

it('caches a chat far down the list, without its history', async () => {
  const ids = ['1', '2', '3', '4', '5', '6'];
  const conversations = ids.map((id) => buildConversationSummary({ id }));
  mockApi.onGet('/conversations').reply(200, buildPage(conversations));
  mockApi.onGet('/conversations/6').reply(200, buildConversation({ id: '6' }));

  await renderPreload();

  expect(queryClient.getQueryData(CHAT_KEYS.detail('6'))).toMatchObject({ canSend: true });
  expect(listRequests('get', '/conversations/6/messages')).toEqual([]);
});
