import { screen } from '@testing-library/react-native';

import {
  buildStaffAction,
  buildStaffBooking,
  buildStaffReport,
  buildStaffUser,
  FULL_EARNING,
  STAFF_REVIEW,
} from '@test/fixtures/admin';
import { buildPhoto } from '@test/fixtures/media';
import { buildTranslation } from '@test/fixtures/translations';
import { ADMIN } from '@test/fixtures/users';
import { buildPage, listRequests, mockApi, replyWithError } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton, pressControl } from '@test/userActions';

import { ReportReviewScreen } from './ReportReviewScreen';

const REPORT_PATH = '/admin/reports/report-1';

async function renderReport(overrides) {
  mockApi.onGet('/admin/users/teacher-1').reply(200, buildStaffUser());
  mockApi.onGet(REPORT_PATH).reply(200, buildStaffReport(overrides));
  await renderScreen(ReportReviewScreen, { user: ADMIN, params: { reportId: 'report-1' } });
  await screen.findByText('We waited for an hour.');
}

async function resolveAsTeacherCancellation() {
  await pressControl('radio', /cancelled by the teacher/);
  await fillField('Reason', 'Never set off');
  await pressButton('Resolve report');
  await pressButton('Confirm');
}

it('states what a resolution pays to whom', async () => {
  await renderReport();

  expect(
    screen.getByText('Refund to the learner: ฿0\nTeacher’s earning: ฿540\nOur fee: ฿60'),
  ).toBeOnTheScreen();
});

it('states the cash that the teacher keeps', async () => {
  const settlement = { ...FULL_EARNING, cashCollectedSatang: 60_000 };

  await renderReport({ resolutionOptions: [{ resolution: 'completion', settlement }] });

  expect(screen.getByText(/The teacher keeps ฿600 in cash/)).toBeOnTheScreen();
});

it('warns that a resolution reverses an earlier settlement', async () => {
  await renderReport({ booking: buildStaffBooking({ settlement: FULL_EARNING }) });

  expect(screen.getByText(/This lesson is already settled/)).toBeOnTheScreen();
});

it('requires a decision', async () => {
  await renderReport();

  await pressButton('Resolve report');

  expect(screen.getByText('Choose a decision')).toBeOnTheScreen();
});

it('sends the decision and returns to the queue', async () => {
  const expectedBody = { resolution: 'teacher_cancellation', reason: 'Never set off' };
  mockApi.onPost(`${REPORT_PATH}/resolve`, expectedBody).reply(200);
  await renderReport();

  await resolveAsTeacherCancellation();

  expect(getLastNavigation()).toBe('back');
});

it('says so when a colleague has resolved the report first', async () => {
  mockApi.onPost(`${REPORT_PATH}/resolve`).reply(replyWithError(409, 'report_already_resolved'));
  await renderReport();
  mockApi.onGet(REPORT_PATH).reply(
    200,
    buildStaffReport({
      state: 'resolved',
      resolution: 'completion',
      resolvedAt: '2027-02-26T01:59:00Z',
    }),
  );

  await resolveAsTeacherCancellation();

  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  expect(screen.getByText(/already/)).toBeOnTheScreen();
});

it('leaves the viewer’s own report to a colleague', async () => {
  await renderReport({ reporter: ADMIN });

  expect(screen.queryByRole('button', { name: 'Resolve report' })).not.toBeOnTheScreen();
});

it('shows a reported message with its translation', async () => {
  await renderReport({
    targetKind: 'message',
    booking: null,
    contentText: 'โอนตรงมาเลย',
    contentTranslation: buildTranslation('Pay me directly'),
    message: { attachment: null, createdAt: '2027-02-25T03:00:00Z' },
  });

  expect(screen.getByText('Pay me directly')).toBeOnTheScreen();
  expect(screen.getByText('Show original')).toBeOnTheScreen();
});

it('says who resolved a report, and why', async () => {
  const action = buildStaffAction({ kind: 'resolve_report', reason: 'Both confirmed it' });
  mockApi.onGet('/admin/actions').reply(200, buildPage([action]));

  await renderReport({ state: 'resolved', resolution: 'completion', resolvedAt: action.createdAt });

  expect(await screen.findByText('Both confirmed it')).toBeOnTheScreen();
  expect(screen.getByText(/By Nok/)).toBeOnTheScreen();
});

it('names the person before suspending them', async () => {
  const resolutionOptions = [{ resolution: 'suspend_user', settlement: null }];
  await renderReport({
    targetKind: 'review',
    booking: null,
    review: STAFF_REVIEW,
    resolutionOptions,
  });
  await pressControl('radio', /Suspend the account/);
  await fillField('Reason', 'Advertising');

  await pressButton('Resolve report');

  expect(await screen.findByText('Suspend Ploy S.?')).toBeOnTheScreen();
});

it('shows what an edited review said when it was reported', async () => {
  await renderReport({
    targetKind: 'review',
    booking: null,
    contentText: 'A fraud',
    review: STAFF_REVIEW,
  });

  expect(screen.getByText('Edited since the report. It said: A fraud')).toBeOnTheScreen();
});

it('offers a suspension beside the decision on a booking', async () => {
  await renderReport();

  await pressButton(/Suspend account/);

  expect(await screen.findByText('Suspend Ploy S.?')).toBeOnTheScreen();
});

describe('removing a work sample of a reported user', () => {
  async function selectRemoval() {
    mockApi.onPost(`${REPORT_PATH}/resolve`).reply(200);
    await renderReport({
      targetKind: 'user',
      booking: null,
      profile: {
        bio: null,
        workSamples: [{ id: 'sample-1', caption: 'Recital', media: buildPhoto() }],
      },
      resolutionOptions: [{ resolution: 'remove_work_sample', settlement: null }],
    });
    await pressControl('radio', /Remove work sample/);
    await fillField('Reason', 'It shows a child');
  }

  it('requires choosing the sample', async () => {
    await selectRemoval();

    await pressButton('Resolve report');

    // The picker's label, and the error beside the button.
    expect(screen.getAllByText('Choose the work sample to remove')).toHaveLength(2);
  });

  it('sends the chosen sample', async () => {
    await selectRemoval();
    await pressControl('radio', /Recital/);

    await pressButton('Resolve report');
    await pressButton('Confirm');

    expect(listRequests('post', `${REPORT_PATH}/resolve`)[0].body.workSampleId).toBe('sample-1');
  });
});
