import { screen } from '@testing-library/react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildAgendaRequest, buildScheduledLesson, EARNINGS } from '@test/fixtures/agenda';
import { TEACHER } from '@test/fixtures/users';
import { buildWallet } from '@test/fixtures/wallet';
import { mockApi, replyWithError } from '@test/mockApi';
import { mockAgenda, renderDashboard } from '@test/renderDashboard';
import {
  advanceTime,
  disconnectNetwork,
  getLastNavigation,
  renderScreen,
} from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { DashboardScreen } from './DashboardScreen';

const REQUEST = buildAgendaRequest();

describe('states', () => {
  it('greets a teacher by the name after their title', async () => {
    await renderDashboard({ user: { ...TEACHER, name: 'Kru Jib' } });

    expect(screen.getByText('Hello, Jib')).toBeOnTheScreen();
  });

  it('shows the agenda when only the earnings fail to load', async () => {
    mockAgenda({ jobs: [buildScheduledLesson()] });
    mockApi.onGet('/me/earnings').reply(replyWithError(500, 'internal_error'));

    await renderScreen(DashboardScreen, { user: TEACHER });

    expect(await screen.findByText('We could not load your earnings')).toBeOnTheScreen();
    expect(screen.getByText('10:00 · Piano for Hana')).toBeOnTheScreen();
  });

  it('says when the agenda is empty', async () => {
    await renderDashboard();

    expect(screen.getByText('No more lessons today')).toBeOnTheScreen();
    expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
  });

  it('disables the actions while offline', async () => {
    await renderDashboard({ jobs: [buildScheduledLesson()], requests: [REQUEST] });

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

  it('opens the full chart', async () => {
    await renderDashboard();

    await pressButton(/This month/);

    expect(getLastNavigation().name).toBe('Earnings');
  });

  it('leads to the debt payment while cash bookings are blocked', async () => {
    mockApi.onGet('/wallet').reply(200, buildWallet({ isCashBlocked: true, debtSatang: 210_000 }));
    await renderDashboard();

    await pressButton('Pay what you owe');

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
