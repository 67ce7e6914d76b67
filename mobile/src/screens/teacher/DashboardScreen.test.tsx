import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildIncomingRequest, buildJob } from '@test/fixtures/bookings';
import { TEACHER } from '@test/fixtures/users';
import { buildWallet } from '@test/fixtures/wallet';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { DashboardScreen } from './DashboardScreen';

const EARNINGS = {
  todaySatang: 67_500,
  monthSatang: 1_282_500,
  totalSatang: 18_630_000,
  days: [{ startDate: '2027-02-26', amountSatang: 67_500 }],
  months: [{ startDate: '2027-02-01', amountSatang: 1_282_500 }],
};
const REQUEST = { booking: buildIncomingRequest(), lessonCount: 1, earningSatang: 54_000 };

async function renderDashboard({ jobs = [], requests = [], user = TEACHER } = {}) {
  mockApi.onGet('/me/agenda').reply(200, { jobs, requests });
  mockApi.onGet('/me/earnings').reply(200, EARNINGS);
  await renderScreen(DashboardScreen, { user });
  await screen.findByText('This month');
  await advanceTime(0);
}

describe('states', () => {
  it('shows the agenda when only the earnings fail to load', async () => {
    mockApi.onGet('/me/agenda').reply(200, { jobs: [buildJob()], requests: [] });
    mockApi.onGet('/me/earnings').reply(replyWithError(500, 'internal_error'));

    await renderScreen(DashboardScreen, { user: TEACHER });

    expect(await screen.findByText('We could not load your earnings')).toBeOnTheScreen();
    expect(screen.getByText('10:00 · Piano with Hana')).toBeOnTheScreen();
  });

  it('says when the agenda is empty', async () => {
    await renderDashboard();

    expect(screen.getByText('Nothing to teach today')).toBeOnTheScreen();
    expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
  });

  it('links to the requests from above the jobs', async () => {
    await renderDashboard({ jobs: [buildJob()], requests: [REQUEST] });

    expect(screen.getByRole('button', { name: 'Requests (1)' })).toBeOnTheScreen();
  });

  it('disables the actions while offline', async () => {
    await renderDashboard({ jobs: [buildJob()], requests: [REQUEST] });

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'I am on my way' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

describe('earnings', () => {
  it('updates the totals when a lesson is credited', async () => {
    await renderDashboard();
    await openSocket();
    mockApi.onGet('/me/earnings').reply(200, { ...EARNINGS, monthSatang: 1_336_500 });

    await emitDataChange('wallet');

    expect(await screen.findByText('฿13,365')).toBeOnTheScreen();
  });

  it('switches the chart to months', async () => {
    await renderDashboard();

    await pressControl('radio', 'By month');

    expect(screen.getByLabelText('February 2027 · ฿12,825')).toBeOnTheScreen();
  });

  it('opens the wallet', async () => {
    await renderDashboard();

    await pressButton('Wallet');

    expect(getLastNavigation().name).toBe('Wallet');
  });

  it('leads to the debt payment while cash bookings are blocked', async () => {
    mockApi.onGet('/wallet').reply(200, buildWallet({ isCashBlocked: true, debtSatang: 210_000 }));
    await renderDashboard();

    await pressButton('Pay fees');

    expect(getLastNavigation().name).toBe('DebtPayment');
  });
});

describe('set-up checklist', () => {
  it('leads a new teacher to the availability editor', async () => {
    mockApi.onGet('/me/availability').reply(200, { rules: [], exceptions: [] });
    mockApi.onGet('/me/teacher-profile').reply(200, { portfolio: [] });
    await renderDashboard();

    await pressButton(/Set your hours/);

    expect(getLastNavigation()).toEqual({ name: 'Tabs', params: { screen: 'Availability' } });
  });

  it('stays below a request', async () => {
    mockApi.onGet('/me/availability').reply(200, { rules: [], exceptions: [] });
    mockApi.onGet('/me/teacher-profile').reply(200, { portfolio: [] });

    await renderDashboard({ requests: [REQUEST] });
    await screen.findByText('Set your hours');

    expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent('Get ready for learners');
  });

  it('is hidden once every step is done', async () => {
    const rules = [{ weekday: 0, startMin: 600, endMin: 840 }];
    mockApi.onGet('/me/availability').reply(200, { rules, exceptions: [] });
    mockApi.onGet('/me/teacher-profile').reply(200, { portfolio: [{ id: 'item-1' }] });

    await renderDashboard({ user: { ...TEACHER, avatarUrl: '/media/avatar' } });
    await advanceTime(100);

    expect(screen.queryByText('Get ready for learners')).not.toBeOnTheScreen();
  });
});

describe('jobs', () => {
  it.each([
    [true, 'Photos and video allowed'],
    [false, 'No photos or video'],
  ])('shows mediaAllowed=%s as "%s"', async (mediaAllowed, expectedText) => {
    await renderDashboard({ jobs: [buildJob({ mediaAllowed })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the cash to collect, not the total', async () => {
    await renderDashboard({ jobs: [buildJob({ paymentMethod: 'cash', dueSatang: 40_000 })] });

    expect(screen.getByText(/Collect ฿400 in cash/)).toBeOnTheScreen();
  });

  it('opens the address in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockApi.onGet('/bookings/booking-1').reply(200, buildJob());
    await renderDashboard({ jobs: [buildJob()] });

    await pressButton('Open the address in Maps');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('13.7563,100.5018'));
  });

  it('opens the chat with the learner', async () => {
    mockApi.onPost('/conversations', { userId: 'learner-1' }).reply(200, { id: 'conversation-1' });
    await renderDashboard({ jobs: [buildJob()] });

    await pressButton('Message Hana');

    expect(getLastNavigation().params).toEqual({ conversationId: 'conversation-1' });
  });

  it('names the target status when it advances', async () => {
    mockApi.onPost('/bookings/booking-1/advance').reply(replyNever);
    await renderDashboard({ jobs: [buildJob({ status: 'travelling', nextStatus: 'arrived' })] });

    await pressButton('I have arrived');

    const [request] = listRequests('post', '/bookings/booking-1/advance');
    expect(request.body).toEqual({ targetStatus: 'arrived' });
  });

  it('states the earning before it finishes a lesson', async () => {
    await renderDashboard({ jobs: [buildJob({ status: 'teaching', nextStatus: 'completed' })] });

    await pressButton('Finish the lesson');

    expect(screen.getByText('฿540 will be added to your wallet.')).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });

  it('offers to write a note after a lesson is finished', async () => {
    const finishedJob = buildJob({ status: 'completed', allowedActions: ['write_note'] });
    mockApi.onPost('/bookings/booking-1/advance').reply(200, finishedJob);
    await renderDashboard({ jobs: [buildJob({ status: 'teaching', nextStatus: 'completed' })] });
    await pressButton('Finish the lesson');
    await pressButton('Yes, finish');

    await userEvent.press(await screen.findByText('Write a note'));

    expect(getLastNavigation().name).toBe('LessonNoteEditor');
  });
});

describe('requests', () => {
  it('shows a series as one request with its total earning', async () => {
    await renderDashboard({ requests: [{ ...REQUEST, lessonCount: 4, earningSatang: 216_000 }] });

    expect(screen.getByText(/You earn ฿2,160/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept all 4' })).toBeOnTheScreen();
  });

  it.each([
    [{ learnerCount: 3 }, '3 learners'],
    [{ paymentMethod: 'cash' }, 'Cash'],
  ])('marks a request with %j as "%s"', async (overrides, expectedText) => {
    await renderDashboard({ requests: [{ ...REQUEST, booking: buildIncomingRequest(overrides) }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not accept the next request on the second tap of a double tap', async () => {
    const nextRequest = { ...REQUEST, booking: buildIncomingRequest({ id: 'booking-2' }) };
    await renderDashboard({ requests: [REQUEST] });
    mockApi.onPost('/bookings/booking-1/accept').reply(200, buildJob());
    mockApi.onGet('/me/agenda').reply(200, { jobs: [], requests: [nextRequest] });

    await pressButton('Accept');
    await pressButton('Accept');

    expect(listRequests('post', '/bookings/booking-2/accept')).toEqual([]);
  });

  it('removes a request that is declined after confirmation', async () => {
    await renderDashboard({ requests: [REQUEST] });
    mockApi
      .onPost('/bookings/booking-1/decline')
      .reply(200, buildIncomingRequest({ status: 'declined' }));
    mockApi.onGet('/me/agenda').reply(200, { jobs: [], requests: [] });

    await pressButton('Decline');
    await pressButton('Yes, decline');

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  it('reports a time that was taken before the acceptance', async () => {
    await renderDashboard({ requests: [REQUEST] });
    mockApi.onPost('/bookings/booking-1/accept').reply(replyWithError(409, 'slot_taken'));

    await pressButton('Accept');

    expect(await screen.findByText('This time was just taken')).toBeOnTheScreen();
  });
});
