import { screen } from '@testing-library/react-native';

import { ADMIN, LEARNER } from '@test/fixtures/users';
import { buildPage, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ApplicationQueueScreen } from './ApplicationQueueScreen';

const ROUTE = '/admin/applications';
const QUEUE_ITEM = {
  applicant: LEARNER,
  subjects: ['drums'],
  yearsTeaching: 7,
  submissionCount: 2,
  submittedAt: '2027-02-26T04:00:00+07:00',
};

function renderQueue(items = [QUEUE_ITEM]) {
  mockApi.onGet(ROUTE).reply(200, buildPage(items));
  return renderScreen(ApplicationQueueScreen, { user: ADMIN });
}

describeQueryStates({ route: ROUTE, render: renderQueue, loadedText: 'Hana' });

it('says so when no application is waiting', async () => {
  await renderQueue([]);

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
});

it('summarises an application and its waiting time', async () => {
  await renderQueue();

  expect(await screen.findByText('Drums · 7 years teaching · Attempt 2')).toBeOnTheScreen();
  expect(screen.getByText('Waiting 5 h')).toBeOnTheScreen();
});

it('opens the review of an application', async () => {
  await renderQueue();

  await pressButton(/Hana/);

  expect(getLastNavigation()).toEqual({
    name: 'ApplicationReview',
    params: { teacherId: 'learner-1' },
  });
});
