import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { STATEMENT, YEAR_SUMMARY } from '@test/fixtures/statements';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { StatementsScreen } from './StatementsScreen';

const ROUTE = '/me/statement/summary';

function renderStatements(overrides) {
  mockApi.onGet(ROUTE).reply(200, { ...YEAR_SUMMARY, ...overrides });
  mockApi.onGet('/me/statement').reply(200, STATEMENT);
  return renderScreen(StatementsScreen, { user: TEACHER });
}

describeQueryStates({ route: ROUTE, render: renderStatements, loadedText: 'Earned in 2027' });

it('shows the parts of the year’s earnings, and what was withdrawn', async () => {
  await renderStatements();

  for (const amount of ['฿81,600.00', '฿27,600.00', '−฿10,920.00', '฿50,000.00']) {
    expect(await screen.findByText(amount)).toBeOnTheScreen();
  }
});

it('switches to an earlier year', async () => {
  await renderStatements();

  await pressControl('radio', '2026');

  expect(await screen.findByText('Earned in 2026')).toBeOnTheScreen();
});

it('says so when the year has no earnings', async () => {
  await renderStatements({ months: [] });

  expect(await screen.findByText('No earnings in 2027')).toBeOnTheScreen();
});

it('opens a month', async () => {
  await renderStatements();

  await pressButton(/February 2027/);

  expect(getLastNavigation()).toMatchObject({
    name: 'MonthStatement',
    params: { startDate: '2027-02-01' },
  });
});

it('shares every line of the year as a spreadsheet', async () => {
  await renderStatements();

  await pressButton('Spreadsheet');

  expect(getAdapters().files.shareTextFile).toHaveBeenCalledWith({
    name: 'jangwa-statement-2027.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining(
      '"2027-02-20","Lesson earning","Piano","มิ้นท์","2027-02-20",0.00,600.00,-60.00,540.00,0.00',
    ),
  });
});
