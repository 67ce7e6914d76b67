import { screen } from '@testing-library/react-native';

import { buildApplication } from '@test/fixtures/applications';
import { ADMIN } from '@test/fixtures/users';
import { listRequests, mockApi, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { ApplicationReviewScreen } from './ApplicationReviewScreen';

const ROUTE = '/admin/applications/learner-1';

function renderReview(overrides) {
  mockApi.onGet(ROUTE).reply(200, buildApplication(overrides));
  return renderScreen(ApplicationReviewScreen, { user: ADMIN, params: { teacherId: 'learner-1' } });
}

async function confirmDecision(buttonName) {
  await pressButton(buttonName);
  await screen.findByText(`${buttonName} Hana?`);
  await pressButton(buttonName);
}

describeQueryStates({ route: ROUTE, render: renderReview, loadedText: 'Session drummer.' });

it.each(['Approve', 'Reject'])('disables %s while offline', async (name) => {
  await renderReview();
  const button = await screen.findByRole('button', { name });

  disconnectNetwork();

  expect(button).toBeDisabled();
});

it('opens the documents in the viewer as confidential', async () => {
  await renderReview();

  await pressButton('PDF: Certificate');

  expect(getLastNavigation().params).toMatchObject({
    initialIndex: 1,
    items: [{ isConfidential: true }, { isConfidential: true }],
  });
});

it('returns to the queue after an approval', async () => {
  mockApi.onPost(`${ROUTE}/approve`).reply(200);
  await renderReview();

  await confirmDecision('Approve');

  expect(getLastNavigation()).toBe('back');
});

it('approves the revision that is on the screen', async () => {
  mockApi.onPost(`${ROUTE}/approve`).reply(200);
  await renderReview({ revision: 'a1b2' });

  await confirmDecision('Approve');

  expect(listRequests('post', `${ROUTE}/approve`)[0].body).toEqual({ expectedRevision: 'a1b2' });
});

it('requires a reason to reject', async () => {
  await renderReview();

  await pressButton('Reject');

  expect(await screen.findByText('Tell the applicant what to change')).toBeOnTheScreen();
});

it('sends the reason and the revision with a rejection', async () => {
  mockApi.onPost(`${ROUTE}/reject`).reply(200);
  await renderReview({ revision: 'a1b2' });
  await fillField('Reason (needed to reject)', 'The ID is blurred.');

  await confirmDecision('Reject');

  expect(listRequests('post', `${ROUTE}/reject`)[0].body).toEqual({
    reason: 'The ID is blurred.',
    expectedRevision: 'a1b2',
  });
});

it('shows the decision of a colleague who was faster', async () => {
  mockApi.onGet(ROUTE).replyOnce(200, buildApplication());
  mockApi.onPost(`${ROUTE}/approve`).reply(replyWithError(409, 'application_already_decided'));
  await renderReview({ status: 'rejected' });

  await confirmDecision('Approve');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

it('shows why an earlier attempt was rejected', async () => {
  await renderReview({ submissionCount: 2, lastRejectReason: 'The ID is blurred.' });

  expect(await screen.findByText('Last rejection: The ID is blurred.')).toBeOnTheScreen();
});

it("offers no decision on the admin's own application", async () => {
  await renderReview({ applicant: ADMIN });

  expect(await screen.findByText(/a colleague must decide/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

it('offers no decision until a change during the review is acknowledged', async () => {
  mockApi.onGet(ROUTE).replyOnce(200, buildApplication({ revision: 'a1b2' }));
  mockApi.onPost(`${ROUTE}/approve`).reply(replyWithError(409, 'application_changed'));
  await renderReview({ revision: 'c3d4' });

  await confirmDecision('Approve');

  expect(await screen.findByRole('button', { name: 'I have read it again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject' })).not.toBeOnTheScreen();
});

it('does not let staff approve a suspended applicant', async () => {
  await renderReview({ isSuspended: true });

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});
