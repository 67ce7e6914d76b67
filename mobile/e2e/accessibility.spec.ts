// Checks one case of each screen. `npm run screenshots` checks every other case too.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { listSeriousViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { waitForRoute, waitForSkeletons } from './support/pageActions';
import { prepareCaseUser, SCREEN_CASES } from './support/screenCases';

const SCREEN_DIRECTORY = path.resolve(__dirname, '../src/screens');

// A further name is a sheet or an overlay with controls that no screen has.
const CASE_NAMES_BY_ROUTE = {
  AddressEditor: ['addresses/editor'],
  AdminBooking: ['admin/booking'],
  AdminHome: ['admin/home'],
  AdminLookup: ['admin/lookup-results'],
  AdminUser: ['admin/user'],
  ApplicationQueue: ['applicationReview/queue'],
  ApplicationReview: ['applicationReview/review'],
  AreaPicker: ['search/area-picker'],
  Availability: ['availability/week', 'availability/weekday-sheet'],
  BlockedUsers: ['safety/blocked-users'],
  BookingDetail: ['booking/learner-proposal', 'review/new'],
  BookingRequest: ['request/form'],
  Bookings: ['booking/list'],
  ChangeIdentifier: ['recovery/change-phone'],
  ChatList: ['chat/list'],
  ChatThread: ['chat/thread', 'call/calling'],
  ContinueLessons: ['series/continue'],
  Dashboard: ['dashboard/today'],
  DebtPayment: ['wallet/debt-payment'],
  Earnings: ['dashboard/earnings'],
  EditProfile: ['account/edit-profile'],
  Favourites: ['teacher/favourites'],
  Help: ['account/help'],
  Invitation: ['invitation/page-on'],
  LearnerProfiles: ['series/learners'],
  Ledger: ['finance/ledger'],
  LessonNoteEditor: ['notes/editor'],
  LessonNotes: ['notes/list'],
  MediaViewer: ['media/viewer-photo'],
  MonthStatement: ['wallet/statement-month'],
  More: ['account/more'],
  NameChangeQueue: ['moderation/name-queue'],
  NameChangeReview: ['moderation/name-review'],
  NotificationSettings: ['notifications/settings'],
  Notifications: ['notifications/inbox'],
  Payment: ['payment/not-found'],
  PaymentClaimQueue: ['payment/staff-queue'],
  PaymentClaimReview: ['payment/staff-review'],
  PaymentLookup: ['finance/payments'],
  PortfolioEditor: ['media/portfolio'],
  Privacy: ['account/privacy'],
  PrivacyNotice: ['recovery/privacy-notice'],
  QrPayment: ['payment/qr'],
  Receipt: ['payment/receipt'],
  Receipts: ['payment/receipts'],
  ReceivedReview: ['notifications/received-review'],
  ReportDecision: ['moderation/removal-notice'],
  ReportQueue: ['admin/report-queue'],
  ReportReview: ['admin/report-booking'],
  SavedAddresses: ['addresses/list'],
  Search: ['search/list', 'search/filters'],
  Security: ['recovery/security'],
  Series: ['series/screen', 'series/cancel'],
  SignIn: ['account/sign-in'],
  SignUp: ['account/sign-up'],
  StaffLog: ['admin/log'],
  Statements: ['wallet/statements'],
  Student: ['students/page'],
  StudentNotes: ['students/notes'],
  Students: ['students/list'],
  Tabs: ['account/consent'],
  TeacherApplication: ['application/about'],
  TeacherProfile: ['teacher/profile'],
  TeacherProfileEditor: ['profileEditor/form', 'profileEditor/location-picker'],
  UpcomingBookings: ['account/upcoming-bookings'],
  VerifyCode: ['account/code'],
  VerifyIdentifier: ['recovery/code'],
  Wallet: ['wallet/teacher'],
  Withdraw: ['wallet/withdraw'],
  WithdrawalQueue: ['finance/withdrawal-queue'],
  WithdrawalReview: ['finance/withdrawal-review', 'finance/withdrawal-decision'],
};

// These leave an overlay open, or change the account or the clock, so no case can follow them.
const ISOLATED_CASE_NAMES = [
  'account/consent',
  'account/sign-up',
  'availability/weekday-sheet',
  'call/calling',
  'payment/not-found',
  'recovery/change-phone',
  'search/filters',
];

// This screen replaces the navigator, so it has no route.
const UPDATE_SCREEN_NAME = 'UpdateRequired';
// This screen replaces the tabs, within their route.
const CONSENT_SCREEN_NAME = 'Consent';

/** Starting the app takes longer than a check, so the cases of one account share a phone. */
function groupCasesByPhone() {
  const groups = {};
  for (const [routeName, caseNames] of Object.entries(CASE_NAMES_BY_ROUTE)) {
    for (const caseName of caseNames) {
      const screenCase = SCREEN_CASES.find(({ name }) => name === caseName);
      const groupName = ISOLATED_CASE_NAMES.includes(caseName) ? caseName : screenCase.account;
      groups[groupName] ??= [];
      groups[groupName].push({ ...screenCase, routeName });
    }
  }
  return groups;
}

test('every screen has an accessibility case', () => {
  const routeNames = readdirSync(SCREEN_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('Screen.tsx'))
    .map((filePath) => path.basename(filePath, 'Screen.tsx'))
    .filter((name) => name !== UPDATE_SCREEN_NAME)
    .map((name) => (name === CONSENT_SCREEN_NAME ? 'Tabs' : name));

  expect(Object.keys(CASE_NAMES_BY_ROUTE).sort()).toEqual(routeNames.sort());
});

for (const [groupName, screenCases] of Object.entries(groupCasesByPhone())) {
  test(`no serious accessibility violation: ${groupName}`, async ({ server, openApp }) => {
    test.slow();
    const user = await prepareCaseUser(server, screenCases[0]);
    const page = await openApp(user);
    const initialState = await page.evaluate(() => window.jangwa.navigationRef.getRootState());

    for (const { name, routeName, open } of screenCases) {
      await test.step(name, async () => {
        await page.evaluate((state) => window.jangwa.navigationRef.resetRoot(state), initialState);
        await open(page, { server, user, openApp });
        await waitForRoute(page, routeName);
        await waitForSkeletons(page);

        expect.soft(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
