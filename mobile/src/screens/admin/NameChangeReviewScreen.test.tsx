import { screen } from '@testing-library/react-native';

import { buildApplication } from '@test/fixtures/applications';
import { ADMIN } from '@test/fixtures/users';
import { listRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { NameChangeReviewScreen } from './NameChangeReviewScreen';

const APPROVAL_ROUTE = '/admin/name-changes/learner-1/approve';

function renderReview(renamedAt = '2027-02-25T03:00:00Z') {
  const application = buildApplication({ status: 'approved', approvedName: 'Mali', renamedAt });
  mockApi.onGet('/admin/applications/learner-1').reply(200, application);
  return renderScreen(NameChangeReviewScreen, { user: ADMIN, params: { teacherId: 'learner-1' } });
}

it('approves the name that is on the screen', async () => {
  mockApi.onPost(APPROVAL_ROUTE).reply(204);
  await renderReview();

  await pressButton('Approve');
  await screen.findByText('Approve Hana?');
  await pressButton('Approve');

  expect(listRequests('post', APPROVAL_ROUTE)[0].body).toEqual({ expectedName: 'Hana' });
});

it('says which name a rejection restores', async () => {
  await renderReview();
  await fillField('Reason (needed to reject)', 'Not the name on your ID');

  await pressButton('Reject');

  expect(await screen.findByText(/Their profile will show Mali/)).toBeOnTheScreen();
});

it('says so when a colleague has decided first', async () => {
  await renderReview(null);

  expect(await screen.findByText(/has been decided or changed/)).toBeOnTheScreen();
});
