import type { NotificationItem, NotificationTarget } from '@/api/generated';
import type { StackParamList } from '@/navigation/types';

/** What is needed to open a notification and to mark it as read. */
export type NotificationLink = Pick<NotificationItem, 'id' | 'target'>;

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

type CurrentRoute = { name: string; params?: object } | undefined;

export const INCOMING_CALL_TAG = 'incoming-call';

export function getTargetRoute({ type, id }: NotificationTarget): StackRoute {
  if (type === 'booking' && id) return { name: 'BookingDetail', params: { bookingId: id } };
  if (type === 'conversation' && id) return { name: 'ChatThread', params: { conversationId: id } };
  if (type === 'wallet') return { name: 'Wallet' };
  if (type === 'application') return { name: 'TeacherApplication' };
  if (type === 'help') return { name: 'Help' };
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
