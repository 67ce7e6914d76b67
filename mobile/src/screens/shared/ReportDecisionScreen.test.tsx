import { screen } from '@testing-library/react-native';

import { buildTranslation } from '@test/fixtures/translations';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

import { ReportDecisionScreen } from './ReportDecisionScreen';

const ROUTE = '/reports/report-1/decision';

function renderDecision(overrides) {
  mockApi.onGet(ROUTE).reply(200, {
    resolution: 'dismiss',
    resolvedAt: '2027-02-26T08:30:00+07:00',
    otherUser: TEACHER,
    lesson: null,
    ownReport: null,
    ...overrides,
  });
  return renderScreen(ReportDecisionScreen, { params: { reportId: 'report-1' } });
}

describeQueryStates({ route: ROUTE, render: renderDecision, loadedText: 'Closed without changes' });

it('shows the refund of a cancelled lesson', async () => {
  await renderDecision({
    resolution: 'teacher_cancellation',
    lesson: {
      bookingId: 'booking-1',
      subject: 'piano',
      startAt: '2027-02-25T10:00:00+07:00',
      refundSatang: 60_000,
      earningSatang: 0,
    },
  });

  expect(await screen.findByText('฿600')).toBeOnTheScreen();
  expect(screen.queryByText('You earn')).toBeNull();
});

it('repeats what the reporter wrote', async () => {
  await renderDecision({ ownReport: { category: 'spam', description: 'Sends adverts' } });

  expect(await screen.findByText('Sends adverts')).toBeOnTheScreen();
});

it('tells the owner of removed content what it was and why', async () => {
  await renderDecision({
    resolution: 'remove_message',
    removedContent: {
      reason: 'ห้ามโฆษณา',
      reasonTranslation: buildTranslation('No advertising'),
      text: 'Buy followers',
      media: null,
    },
  });

  expect(await screen.findByText('No advertising')).toBeOnTheScreen();
  expect(screen.getByText('Buy followers')).toBeOnTheScreen();
});
