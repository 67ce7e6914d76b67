import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { UserAccount } from '@/api/generated';
import { renderScreenBoundary } from '@/components/app/ErrorBoundary';
import { AdminBookingScreen } from '@/screens/admin/AdminBookingScreen';
import { AdminUserScreen } from '@/screens/admin/AdminUserScreen';
import { ApplicationQueueScreen } from '@/screens/admin/ApplicationQueueScreen';
import { ApplicationReviewScreen } from '@/screens/admin/ApplicationReviewScreen';
import { NameChangeQueueScreen } from '@/screens/admin/NameChangeQueueScreen';
import { NameChangeReviewScreen } from '@/screens/admin/NameChangeReviewScreen';
import { PaymentClaimQueueScreen } from '@/screens/admin/PaymentClaimQueueScreen';
import { PaymentClaimReviewScreen } from '@/screens/admin/PaymentClaimReviewScreen';
import { PaymentLookupScreen } from '@/screens/admin/PaymentLookupScreen';
import { ReportQueueScreen } from '@/screens/admin/ReportQueueScreen';
import { ReportReviewScreen } from '@/screens/admin/ReportReviewScreen';
import { StaffLogScreen } from '@/screens/admin/StaffLogScreen';
import { WithdrawalQueueScreen } from '@/screens/admin/WithdrawalQueueScreen';
import { WithdrawalReviewScreen } from '@/screens/admin/WithdrawalReviewScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';
import { AddressEditorScreen } from '@/screens/learner/AddressEditorScreen';
import { AreaPickerScreen } from '@/screens/learner/AreaPickerScreen';
import { BookingRequestScreen } from '@/screens/learner/BookingRequestScreen';
import { ContinueLessonsScreen } from '@/screens/learner/ContinueLessonsScreen';
import { LearnerProfilesScreen } from '@/screens/learner/LearnerProfilesScreen';
import { QrPaymentScreen } from '@/screens/learner/QrPaymentScreen';
import { SavedAddressesScreen } from '@/screens/learner/SavedAddressesScreen';
import { TeacherProfileScreen } from '@/screens/learner/TeacherProfileScreen';
import { BlockedUsersScreen } from '@/screens/shared/BlockedUsersScreen';
import { BookingDetailScreen } from '@/screens/shared/BookingDetailScreen';
import { ChangeIdentifierScreen } from '@/screens/shared/ChangeIdentifierScreen';
import { ChatThreadScreen } from '@/screens/shared/ChatThreadScreen';
import { EditProfileScreen } from '@/screens/shared/EditProfileScreen';
import { HelpScreen } from '@/screens/shared/HelpScreen';
import { LessonNotesScreen } from '@/screens/shared/LessonNotesScreen';
import { MediaViewerScreen } from '@/screens/shared/MediaViewerScreen';
import { NotificationSettingsScreen } from '@/screens/shared/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/shared/NotificationsScreen';
import { PaymentScreen } from '@/screens/shared/PaymentScreen';
import { PrivacyNoticeScreen } from '@/screens/shared/PrivacyNoticeScreen';
import { PrivacyScreen } from '@/screens/shared/PrivacyScreen';
import { ReceiptScreen } from '@/screens/shared/ReceiptScreen';
import { ReceiptsScreen } from '@/screens/shared/ReceiptsScreen';
import { ReportDecisionScreen } from '@/screens/shared/ReportDecisionScreen';
import { SecurityScreen } from '@/screens/shared/SecurityScreen';
import { SeriesScreen } from '@/screens/shared/SeriesScreen';
import { UpcomingBookingsScreen } from '@/screens/shared/UpcomingBookingsScreen';
import { VerifyIdentifierScreen } from '@/screens/shared/VerifyIdentifierScreen';
import { WalletScreen } from '@/screens/shared/WalletScreen';
import { WithdrawScreen } from '@/screens/shared/WithdrawScreen';
import { DebtPaymentScreen } from '@/screens/teacher/DebtPaymentScreen';
import { EarningsScreen } from '@/screens/teacher/EarningsScreen';
import { InvitationScreen } from '@/screens/teacher/InvitationScreen';
import { LessonNoteEditorScreen } from '@/screens/teacher/LessonNoteEditorScreen';
import { MonthStatementScreen } from '@/screens/teacher/MonthStatementScreen';
import { PortfolioEditorScreen } from '@/screens/teacher/PortfolioEditorScreen';
import { ReceivedReviewScreen } from '@/screens/teacher/ReceivedReviewScreen';
import { StatementsScreen } from '@/screens/teacher/StatementsScreen';
import { StudentNotesScreen } from '@/screens/teacher/StudentNotesScreen';
import { StudentScreen } from '@/screens/teacher/StudentScreen';
import { StudentsScreen } from '@/screens/teacher/StudentsScreen';
import { TeacherApplicationScreen } from '@/screens/teacher/TeacherApplicationScreen';
import { TeacherProfileEditorScreen } from '@/screens/teacher/TeacherProfileEditorScreen';
import { hasSignedUp } from '@/store/session';

import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

// Since iOS 26 the back swipe starts anywhere by default, which cancels the drag of a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ user }: { user: UserAccount | undefined }): ReactElement {
  const isSignedUp = hasSignedUp(user);
  return (
    <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={SCREEN_OPTIONS}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
      {user && !isSignedUp && <Stack.Screen name="SignUp" component={SignUpScreen} />}
      {isSignedUp && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="Series" component={SeriesScreen} />
          <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="ReportDecision" component={ReportDecisionScreen} />
          <Stack.Screen name="LessonNotes" component={LessonNotesScreen} />
          <Stack.Screen
            name="MediaViewer"
            component={MediaViewerScreen}
            // Swiping back would compete with paging.
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Wallet" component={WalletScreen} />
          <Stack.Screen name="Withdraw" component={WithdrawScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Security" component={SecurityScreen} />
          <Stack.Screen name="ChangeIdentifier" component={ChangeIdentifierScreen} />
          <Stack.Screen name="VerifyIdentifier" component={VerifyIdentifierScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="UpcomingBookings" component={UpcomingBookingsScreen} />
          <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
          <Stack.Screen name="TeacherProfile" component={TeacherProfileScreen} />
          <Stack.Screen name="BookingRequest" component={BookingRequestScreen} />
          <Stack.Screen name="ContinueLessons" component={ContinueLessonsScreen} />
          <Stack.Screen name="QrPayment" component={QrPaymentScreen} />
          <Stack.Screen name="Payment" component={PaymentScreen} />
          <Stack.Screen name="Receipts" component={ReceiptsScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="LearnerProfiles" component={LearnerProfilesScreen} />
          <Stack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
          <Stack.Screen name="AddressEditor" component={AddressEditorScreen} />
          <Stack.Screen name="TeacherApplication" component={TeacherApplicationScreen} />
          <Stack.Screen name="TeacherProfileEditor" component={TeacherProfileEditorScreen} />
          <Stack.Screen name="PortfolioEditor" component={PortfolioEditorScreen} />
          <Stack.Screen name="Invitation" component={InvitationScreen} />
          <Stack.Screen name="ReceivedReview" component={ReceivedReviewScreen} />
          <Stack.Screen name="LessonNoteEditor" component={LessonNoteEditorScreen} />
          <Stack.Screen name="DebtPayment" component={DebtPaymentScreen} />
          <Stack.Screen name="Earnings" component={EarningsScreen} />
          <Stack.Screen name="Statements" component={StatementsScreen} />
          <Stack.Screen name="MonthStatement" component={MonthStatementScreen} />
          <Stack.Screen name="Students" component={StudentsScreen} />
          <Stack.Screen name="Student" component={StudentScreen} />
          <Stack.Screen name="StudentNotes" component={StudentNotesScreen} />
        </Stack.Group>
      )}
      {isSignedUp && user?.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="ApplicationQueue" component={ApplicationQueueScreen} />
          <Stack.Screen name="ApplicationReview" component={ApplicationReviewScreen} />
          <Stack.Screen name="WithdrawalQueue" component={WithdrawalQueueScreen} />
          <Stack.Screen name="WithdrawalReview" component={WithdrawalReviewScreen} />
          <Stack.Screen name="PaymentLookup" component={PaymentLookupScreen} />
          <Stack.Screen name="PaymentClaimQueue" component={PaymentClaimQueueScreen} />
          <Stack.Screen name="PaymentClaimReview" component={PaymentClaimReviewScreen} />
          <Stack.Screen name="NameChangeQueue" component={NameChangeQueueScreen} />
          <Stack.Screen name="NameChangeReview" component={NameChangeReviewScreen} />
          <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
          <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
          <Stack.Screen name="AdminUser" component={AdminUserScreen} />
          <Stack.Screen name="AdminBooking" component={AdminBookingScreen} />
          <Stack.Screen name="StaffLog" component={StaffLogScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
