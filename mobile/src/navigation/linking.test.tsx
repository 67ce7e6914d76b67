import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { startSession, updateSessionUser } from '@/store/session';
import { LEARNER } from '@test/fixtures/users';
import { listRequests } from '@test/mockApi';
import { listOpenRoutes, renderApp } from '@test/renderApp';
import { advanceTime } from '@test/renderScreen';

const TEACHER_ROUTE = { name: 'TeacherProfile', params: { teacherId: 't1' } };

async function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url }));
}

async function signIn(user) {
  await act(() => startSession({ token: 'test-token', user }));
  await advanceTime(0);
}

it.each([
  ['jangwa://teacher/t1', TEACHER_ROUTE],
  ['jangwa://booking/b1', { name: 'BookingDetail', params: { bookingId: 'b1' } }],
  ['jangwa://chat/c1', { name: 'ChatThread', params: { conversationId: 'c1' } }],
  ['https://example.com/t/t1', TEACHER_ROUTE],
  ['https://example.com/open/booking/b1', { name: 'BookingDetail', params: { bookingId: 'b1' } }],
  ['https://example.com/open/review/b1', { name: 'ReceivedReview', params: { bookingId: 'b1' } }],
  ['https://example.com/open/report/r1', { name: 'ReportDecision', params: { reportId: 'r1' } }],
  ['https://example.com/open/newer_type/x1', { name: 'Notifications' }],
  ['jangwa://open/wallet', { name: 'Wallet' }],
  ['jangwa://settings/notifications', { name: 'NotificationSettings' }],
])('opens %s above the tabs', async (url, expectedRoute) => {
  await signIn(LEARNER);
  await renderApp();

  await openLink(url);

  expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }, expectedRoute]);
});

it('ignores an unknown link', async () => {
  await signIn(LEARNER);
  await renderApp();

  await openLink('jangwa://Withdraw');

  expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }]);
});

it('opens a link after sign-in', async () => {
  await renderApp();
  await openLink('jangwa://teacher/t1');

  await signIn(LEARNER);

  expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }, TEACHER_ROUTE]);
});

it('opens a link after sign-up', async () => {
  await renderApp();
  await openLink('jangwa://teacher/t1');
  await signIn({ ...LEARNER, name: '' });

  await act(() => updateSessionUser(LEARNER));

  expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }, TEACHER_ROUTE]);
});

it('opens the link of an e-mail after sign-in', async () => {
  await renderApp();
  await openLink('https://example.com/open/booking/b1');

  await signIn(LEARNER);

  expect(listOpenRoutes()).toMatchObject([{ name: 'Tabs' }, { name: 'BookingDetail' }]);
});

it('marks the notifications of a linked booking as read', async () => {
  await signIn(LEARNER);
  await renderApp();

  await openLink('https://example.com/open/booking/b1?source=mail');
  await advanceTime(0);

  expect(listRequests('post', '/notifications/read')).toMatchObject([
    { query: { targetType: 'booking', targetId: 'b1' } },
  ]);
});
