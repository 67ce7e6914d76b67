import type { NotificationItem, NotificationTarget } from '@/api/generated';
import type { StackParamList } from '@/navigation/types';

/** What is needed to open a notification and to mark it as read. */
export type NotificationLink = Pick<NotificationItem, 'id' | 'target'>;

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

type CurrentRoute = { name: string; params?: object } | undefined;

export const INCOMING_CALL_TAG = 'incoming-call';

const STAFF_QUEUE_ROUTES = new Map<NotificationTarget['id'], StackRoute>([
  ['applications', { name: 'ApplicationQueue' }],
  ['names', { name: 'NameChangeQueue' }],
  ['payments', { name: 'PaymentClaimQueue' }],
  ['withdrawals', { name: 'WithdrawalQueue' }],
  ['reports', { name: 'ReportQueue' }],
]);

const TARGET_PATH_PATTERN = /^\/?open\/(\w+)(?:\/([\w-]+))?/;

/** Reads the path of a link in an e-mail or SMS, such as `/open/booking/ID`. */
export function parseTargetPath(path: string): NotificationTarget | null {
  const [, type, id = null] = TARGET_PATH_PATTERN.exec(path) ?? [];
  return type ? { type: type as NotificationTarget['type'], id } : null;
}

export function getTargetRoute({ type, id }: NotificationTarget): StackRoute {
  if (type === 'booking' && id) return { name: 'BookingDetail', params: { bookingId: id } };
  if (type === 'continuation' && id) return { name: 'ContinueLessons', params: { bookingId: id } };
  if (type === 'conversation' && id) return { name: 'ChatThread', params: { conversationId: id } };
  if (type === 'payment' && id) return { name: 'Payment', params: { paymentId: id } };
  if (type === 'wallet') return { name: 'Wallet' };
  if (type === 'application') return { name: 'TeacherApplication' };
  if (type === 'name') return { name: 'EditProfile' };
  if (type === 'review' && id) return { name: 'ReceivedReview', params: { bookingId: id } };
  if (type === 'report' && id) return { name: 'ReportDecision', params: { reportId: id } };
  const queueRoute = type === 'staff_queue' && STAFF_QUEUE_ROUTES.get(id);
  if (queueRoute) return queueRoute;
  // A newer server may send a type that this release does not know.
  return { name: 'Notifications' };
}

function hasTargetId({ id }: NotificationTarget, route: CurrentRoute): boolean {
  return Object.values(route?.params ?? {}).includes(id);
}

export function isTargetRoute(target: NotificationTarget, route: CurrentRoute): boolean {
  if (route?.name !== getTargetRoute(target).name) return false;
  return target.id === null || hasTargetId(target, route);
}

/** A payment screen also reports the changes to its booking and to the wallet. */
export function isReportedByRoute(target: NotificationTarget, route: CurrentRoute): boolean {
  if (route?.name === 'QrPayment' || route?.name === 'DebtPayment') {
    return target.type === 'wallet' || hasTargetId(target, route);
  }
  return isTargetRoute(target, route);
}
