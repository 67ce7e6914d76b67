import { ADMIN, LEARNER, TEACHER } from '@test/fixtures/users';
import { describeQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

import { AdminBookingScreen } from './admin/AdminBookingScreen';
import { AdminHomeScreen } from './admin/AdminHomeScreen';
import { AdminUserScreen } from './admin/AdminUserScreen';
import { NameChangeQueueScreen } from './admin/NameChangeQueueScreen';
import { NameChangeReviewScreen } from './admin/NameChangeReviewScreen';
import { PaymentClaimQueueScreen } from './admin/PaymentClaimQueueScreen';
import { PaymentClaimReviewScreen } from './admin/PaymentClaimReviewScreen';
import { ReportQueueScreen } from './admin/ReportQueueScreen';
import { ReportReviewScreen } from './admin/ReportReviewScreen';
import { StaffLogScreen } from './admin/StaffLogScreen';
import { BookingRequestScreen } from './learner/BookingRequestScreen';
import { ContinueLessonsScreen } from './learner/ContinueLessonsScreen';
import { FavouritesScreen } from './learner/FavouritesScreen';
import { LearnerProfilesScreen } from './learner/LearnerProfilesScreen';
import { SavedAddressesScreen } from './learner/SavedAddressesScreen';
import { SearchScreen } from './learner/SearchScreen';
import { TeacherProfileScreen } from './learner/TeacherProfileScreen';
import { BookingDetailScreen } from './shared/BookingDetailScreen';
import { BookingsScreen } from './shared/BookingsScreen';
import { ChatListScreen } from './shared/ChatListScreen';
import { LessonNotesScreen } from './shared/LessonNotesScreen';
import { NotificationsScreen } from './shared/NotificationsScreen';
import { ReceiptScreen } from './shared/ReceiptScreen';
import { ReceiptsScreen } from './shared/ReceiptsScreen';
import { SecurityScreen } from './shared/SecurityScreen';
import { SeriesScreen } from './shared/SeriesScreen';
import { AvailabilityScreen } from './teacher/AvailabilityScreen';
import { DashboardScreen } from './teacher/DashboardScreen';
import { LessonNoteEditorScreen } from './teacher/LessonNoteEditorScreen';
import { StudentNotesScreen } from './teacher/StudentNotesScreen';
import { StudentScreen } from './teacher/StudentScreen';
import { StudentsScreen } from './teacher/StudentsScreen';

const PARAMS = {
  teacherId: 'teacher-1',
  userId: 'teacher-1',
  studentId: 'learner-1',
  bookingId: 'booking-1',
  claimId: 'claim-1',
  receiptId: 'receipt-1',
  reportId: 'report-1',
};

describe.each([
  ['BookingRequest', BookingRequestScreen, LEARNER],
  ['ContinueLessons', ContinueLessonsScreen, LEARNER],
  ['Security', SecurityScreen, LEARNER],
  ['Series', SeriesScreen, LEARNER],
  ['Favourites', FavouritesScreen, LEARNER],
  ['LearnerProfiles', LearnerProfilesScreen, LEARNER],
  ['SavedAddresses', SavedAddressesScreen, LEARNER],
  ['Search', SearchScreen, LEARNER],
  ['TeacherProfile', TeacherProfileScreen, LEARNER],
  ['BookingDetail', BookingDetailScreen, LEARNER],
  ['Bookings', BookingsScreen, LEARNER],
  ['ChatList', ChatListScreen, LEARNER],
  ['LessonNotes', LessonNotesScreen, LEARNER],
  ['Notifications', NotificationsScreen, LEARNER],
  ['Receipt', ReceiptScreen, LEARNER],
  ['Receipts', ReceiptsScreen, LEARNER],
  ['Availability', AvailabilityScreen, TEACHER],
  ['Dashboard', DashboardScreen, TEACHER],
  ['LessonNoteEditor', LessonNoteEditorScreen, TEACHER],
  ['StudentNotes', StudentNotesScreen, TEACHER],
  ['Student', StudentScreen, TEACHER],
  ['Students', StudentsScreen, TEACHER],
  ['AdminBooking', AdminBookingScreen, ADMIN],
  ['AdminHome', AdminHomeScreen, ADMIN],
  ['AdminUser', AdminUserScreen, ADMIN],
  ['PaymentClaimQueue', PaymentClaimQueueScreen, ADMIN],
  ['PaymentClaimReview', PaymentClaimReviewScreen, ADMIN],
  ['NameChangeQueue', NameChangeQueueScreen, ADMIN],
  ['NameChangeReview', NameChangeReviewScreen, ADMIN],
  ['ReportQueue', ReportQueueScreen, ADMIN],
  ['ReportReview', ReportReviewScreen, ADMIN],
  ['StaffLog', StaffLogScreen, ADMIN],
])('%s', (_name, ScreenComponent, user) => {
  describeQueryStates({ render: () => renderScreen(ScreenComponent, { user, params: PARAMS }) });
});
