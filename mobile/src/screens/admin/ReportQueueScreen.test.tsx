import { screen } from '@testing-library/react-native';

import { buildStaffReport } from '@test/fixtures/admin';
import { ADMIN } from '@test/fixtures/users';
import { buildPage, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ReportQueueScreen } from './ReportQueueScreen';

async function renderQueue(reports) {
  mockApi.onGet('/admin/reports').reply(200, buildPage(reports));
  await renderScreen(ReportQueueScreen, { user: ADMIN });
}

it('says when no report is open', async () => {
  await renderQueue([]);

  expect(await screen.findByText('No reports waiting')).toBeOnTheScreen();
});

it('shows how long a report has waited', async () => {
  await renderQueue([buildStaffReport()]);

  expect(await screen.findByText('Waiting 5 h')).toBeOnTheScreen();
});

it('opens a report', async () => {
  await renderQueue([buildStaffReport()]);

  await pressButton(/did not show up/);

  expect(getLastNavigation()).toEqual({ name: 'ReportReview', params: { reportId: 'report-1' } });
});
