import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IdentifierKind, Subject } from '@/api/generated';
import type { GalleryItem } from '@/utils/media';

export type TabParamList = {
  Search: undefined;
  Favourites: undefined;
  Bookings: undefined;
  ChatList: undefined;
  More: undefined;
  Dashboard: undefined;
  Availability: undefined;
  AdminHome: undefined;
  AdminLookup: undefined;
  Ledger: undefined;
};

/** What a search result showed, for the profile and the request. The subject sets the price. */
export interface LessonChoice {
  subject?: Subject;
  startAt?: string;
}

export interface CodeRequest {
  identifier: string;
  /** When the server accepts the next request, in milliseconds since the epoch. */
  resendAt: number;
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: { identifier: string } | undefined;
  VerifyCode: CodeRequest;
  SignUp: undefined;

  Help: undefined;
  BookingDetail: { bookingId: string };
  Series: { bookingId: string };
  ChatThread: { conversationId: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  ReportDecision: { reportId: string };
  LessonNotes: undefined;
  MediaViewer: { items: GalleryItem[]; initialIndex: number };
  Wallet: undefined;
  Withdraw: undefined;
  EditProfile: undefined;
  Privacy: undefined;
  PrivacyNotice: undefined;
  Security: undefined;
  ChangeIdentifier: { kind: IdentifierKind };
  VerifyIdentifier: CodeRequest;
  BlockedUsers: undefined;
  UpcomingBookings: undefined;

  AreaPicker: undefined;
  TeacherProfile: LessonChoice & { teacherId: string };
  BookingRequest: LessonChoice & { teacherId: string; sourceBookingId?: string };
  ContinueLessons: { bookingId: string };
  QrPayment: { bookingId: string; applyWalletCredit?: boolean };
  Payment: { paymentId: string };
  Receipts: undefined;
  Receipt: { receiptId: string };
  LearnerProfiles: undefined;
  SavedAddresses: undefined;
  AddressEditor: { addressId?: string };

  TeacherApplication: undefined;
  TeacherProfileEditor: { appliesDraft: boolean } | undefined;
  PortfolioEditor: undefined;
  Invitation: undefined;
  ReceivedReview: { bookingId: string };
  LessonNoteEditor: { bookingId: string };
  DebtPayment: undefined;
  Earnings: undefined;
  Statements: undefined;
  MonthStatement: { startDate: string };
  Students: undefined;
  Student: { studentId: string };
  StudentNotes: { studentId: string };

  ApplicationQueue: undefined;
  ApplicationReview: { teacherId: string };
  WithdrawalQueue: undefined;
  WithdrawalReview: { withdrawalId: string };
  PaymentLookup: { payerId: string } | undefined;
  PaymentClaimQueue: undefined;
  PaymentClaimReview: { claimId: string };
  NameChangeQueue: undefined;
  NameChangeReview: { teacherId: string };
  ReportQueue: undefined;
  ReportReview: { reportId: string };
  AdminUser: { userId: string };
  AdminBooking: { bookingId: string };
  StaffLog: { userId: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Merging into this interface types every `useNavigation()` call.
    interface RootParamList extends StackParamList {}
  }
}
