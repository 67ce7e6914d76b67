import { screen } from '@testing-library/react-native';

import { DashboardScreen } from '@/screens/teacher/DashboardScreen';

import { EARNINGS } from './fixtures/agenda';
import { TEACHER } from './fixtures/users';
import { mockApi } from './mockApi';
import { advanceTime, renderScreen } from './renderScreen';

export function mockAgenda(agenda) {
  mockApi.onGet('/me/agenda').reply(200, { jobs: [], requests: [], proposals: [], ...agenda });
}

export async function renderDashboard({ user = TEACHER, ...agenda } = {}) {
  mockAgenda(agenda);
  mockApi.onGet('/me/earnings').reply(200, EARNINGS);
  await renderScreen(DashboardScreen, { user });
  await screen.findByText('This month');
  await advanceTime(0);
}
