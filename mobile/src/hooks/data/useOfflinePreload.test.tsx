import { CHAT_KEYS } from '@/api/chatCache';
import { BOOKING_KEYS } from '@/hooks/bookings/useBookings';
import { SERIES_KEYS } from '@/hooks/bookings/useSeries';
import { TEACHER_KEYS } from '@/hooks/search/useTeachers';
import { STUDENT_KEYS } from '@/hooks/teaching/useStudents';
import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildBooking, buildJob } from '@test/fixtures/bookings';
import {
  buildConversation,
  buildConversationLesson,
  buildConversationSummary,
  buildMessage,
} from '@test/fixtures/chat';
import { buildPaymentDue } from '@test/fixtures/payments';
import { buildSeriesDetail } from '@test/fixtures/series';
import { buildStudent } from '@test/fixtures/students';
import { buildTeacher } from '@test/fixtures/teachers';
import { TEACHER } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi } from '@test/mockApi';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { useOfflinePreload } from './useOfflinePreload';

const FIRST_LESSON = buildBooking({ id: 'first', status: 'paid', startAt: '2027-03-01T03:00:00Z' });
const SECOND_LESSON = { ...FIRST_LESSON, id: 'second', startAt: '2027-03-08T03:00:00Z' };
const THIRD_LESSON = { ...FIRST_LESSON, id: 'third', startAt: '2027-03-15T03:00:00Z' };

let queryClient;

function mockUpcomingBookings(bookings) {
  mockApi.onGet('/bookings').reply(200, buildPage(bookings));
  for (const booking of bookings) mockApi.onGet(`/bookings/${booking.id}`).reply(200, booking);
}

function mockCancellation(booking) {
  mockUpcomingBookings([]);
  mockApi.onGet(`/bookings/${booking.id}`).reply(200, { ...booking, status: 'cancelled' });
}

function mockSixthChat(overrides) {
  const conversations = ['1', '2', '3', '4', '5', '6'].map((id) =>
    buildConversationSummary({ id }),
  );
  mockApi.onGet('/conversations').reply(200, buildPage(conversations));
  mockApi.onGet('/conversations/6').reply(200, buildConversation({ id: '6', ...overrides }));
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

async function reportChange(resource) {
  mockApi.resetHistory();
  await emitDataChange(resource);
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

  await reportChange('bookings');

  expect(getCachedBooking('second').startAt).toBe('2027-03-22T03:00:00Z');
  expect(listRequests('get', '/bookings/first')).toEqual([]);
});

it('refetches a cached booking that has left the list', async () => {
  mockUpcomingBookings([FIRST_LESSON]);
  await renderPreload();
  mockCancellation(FIRST_LESSON);

  await reportChange('bookings');

  expect(getCachedBooking('first').status).toBe('cancelled');
});

it('refetches an unpaid booking after staff reject its claim', async () => {
  const { paymentDue, ...listItem } = { ...FIRST_LESSON, paymentDue: buildPaymentDue() };
  const claimedPaymentDue = { ...paymentDue, claimedPaymentId: 'payment-1' };
  mockApi.onGet('/bookings').reply(200, buildPage([listItem]));
  mockApi.onGet('/bookings/first').reply(200, { ...listItem, paymentDue: claimedPaymentDue });
  await renderPreload();
  mockApi.onGet('/bookings/first').reply(200, { ...listItem, paymentDue });

  await reportChange('bookings');

  expect(getCachedBooking('first').paymentDue.claimedPaymentId).toBeNull();
});

describe('a visited series', () => {
  const series = buildSeriesDetail();
  const queryKey = SERIES_KEYS.detail('booking-2');

  beforeEach(async () => {
    mockUpcomingBookings([series.booking]);
    mockApi.onGet('/bookings/booking-2/series').reply(200, { ...series, remainingCount: 2 });
    await renderPreload();
    queryClient.setQueryData(queryKey, series);
  });

  it('is refetched when one of its lessons is cancelled', async () => {
    mockCancellation(series.booking);

    await reportChange('bookings');

    expect(queryClient.getQueryData(queryKey).remainingCount).toBe(2);
  });

  it('is not refetched when another booking changes', async () => {
    mockUpcomingBookings([series.booking, SECOND_LESSON]);

    await reportChange('bookings');

    expect(listRequests('get', '/bookings/booking-2/series')).toEqual([]);
  });
});

describe("a teacher's lesson", () => {
  const student = buildStudent();
  const idleStudent = { ...student, nextLessonAt: null, upcomingLessons: [] };

  beforeEach(async () => {
    mockUpcomingBookings([buildJob()]);
    await renderPreload({ user: TEACHER });
  });

  it('is cached with its brief', () => {
    expect(listRequests('get', '/bookings/booking-1/brief')).toHaveLength(1);
  });

  it("leaves a visited student's page when it is cancelled", async () => {
    const queryKey = STUDENT_KEYS.detail(student.id);
    queryClient.setQueryData(queryKey, student);
    mockCancellation(buildJob());
    mockApi.onGet(`/me/students/${student.id}`).reply(200, idleStudent);

    await reportChange('bookings');

    expect(queryClient.getQueryData(queryKey).upcomingLessons).toEqual([]);
  });

  it('leaves the visited list of students when it is cancelled', async () => {
    const queryKey = STUDENT_KEYS.list('current');
    queryClient.setQueryData(queryKey, { pages: [buildPage([student])], pageParams: [undefined] });
    mockCancellation(buildJob());
    mockApi.onGet('/me/students').reply(200, buildPage([idleStudent]));

    await reportChange('bookings');

    expect(queryClient.getQueryData(queryKey).pages[0].items[0].nextLessonAt).toBeNull();
  });
});

it('caches three weeks for a teacher', async () => {
  await renderPreload({ user: TEACHER });

  const weekStarts = listRequests('get', '/me/week').map(({ query }) => query.fromDate);
  expect(weekStarts).toEqual(['2027-02-22', '2027-03-01', '2027-03-08']);
});

it('caches a chat far down the list, without its history', async () => {
  mockSixthChat();

  await renderPreload();

  expect(queryClient.getQueryData(CHAT_KEYS.detail('6'))).toMatchObject({ canSend: true });
  expect(listRequests('get', '/conversations/6/messages')).toEqual([]);
});

it('unpins a cancelled lesson from a chat far down the list', async () => {
  mockUpcomingBookings([buildBooking()]);
  mockSixthChat({ nextLesson: buildConversationLesson() });
  await renderPreload();
  mockCancellation(buildBooking());
  mockSixthChat({ nextLesson: null });

  await reportChange('bookings');

  expect(queryClient.getQueryData(CHAT_KEYS.detail('6')).nextLesson).toBeNull();
});

it('refetches a chat far down the list after an unblock', async () => {
  mockSixthChat({ canSend: false });
  await renderPreload();
  mockSixthChat({ canSend: true });

  await reportChange('account');

  expect(queryClient.getQueryData(CHAT_KEYS.detail('6')).canSend).toBe(true);
});

it('drops the text of an earlier message that staff removed', async () => {
  const lastMessage = buildMessage(2);
  const mockHistory = (text) =>
    mockApi
      .onGet('/conversations/1/messages')
      .reply(200, buildPage([lastMessage, buildMessage(1, { text })]));
  const conversation = buildConversationSummary({ id: '1', lastMessage });
  mockApi.onGet('/conversations').reply(200, buildPage([conversation]));
  mockHistory('An insult');
  await renderPreload();
  mockHistory('');

  await reportChange('account');

  expect(queryClient.getQueryData(CHAT_KEYS.messages('1')).pages[0].items[1].text).toBe('');
});
