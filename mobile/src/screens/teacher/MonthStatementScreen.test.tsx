import { getAdapters } from '@/adapters/registry';
import { STATEMENT } from '@test/fixtures/statements';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { MonthStatementScreen } from './MonthStatementScreen';

const ROUTE = '/me/statement';
const LINE_DETAILS = '20 Feb · ฿600 in cash · ฿60 fee';

function renderMonth() {
  mockApi.onGet(ROUTE).reply(200, STATEMENT);
  return renderScreen(MonthStatementScreen, { user: TEACHER, params: { startDate: '2027-02-01' } });
}

describeQueryStates({ route: ROUTE, render: renderMonth, loadedText: LINE_DETAILS });

it('requests the month that it names', async () => {
  await renderMonth();

  expect(listRequests('get', ROUTE)[0].query).toEqual({ year: '2027', month: '2' });
});

it('opens the booking of a line', async () => {
  await renderMonth();

  await pressButton(/มิ้นท์/);

  expect(getLastNavigation().params).toEqual({ bookingId: 'booking-1' });
});

it('shares the month with its lines as a PDF', async () => {
  await renderMonth();

  await pressButton('PDF');

  expect(getAdapters().print.sharePdf).toHaveBeenCalledWith({
    name: 'jangwa-statement-2027-02.pdf',
    html: expect.stringContaining(LINE_DETAILS),
  });
});
