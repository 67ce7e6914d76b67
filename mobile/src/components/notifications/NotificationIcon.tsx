import type { ReactElement } from 'react';

import type { NotificationKind } from '@/api/generated';
import { IconCircle, type IconCircleProps } from '@/components/ui/IconCircle';
import { createEnumTable } from '@/constants/enumTable';

const APPEARANCE_BY_KIND = createEnumTable<NotificationKind, IconCircleProps>({
  unknown: { icon: 'notifications-outline', tone: 'neutral' },
  booking_requested: { icon: 'calendar-outline', tone: 'accent' },
  series_requested: { icon: 'repeat', tone: 'accent' },
  booking_accepted: { icon: 'checkmark-circle-outline', tone: 'success' },
  booking_payment_due: { icon: 'qr-code-outline', tone: 'warning' },
  booking_payment_overdue: { icon: 'qr-code-outline', tone: 'warning' },
  booking_payment_reminder: { icon: 'alarm-outline', tone: 'warning' },
  booking_payment_incomplete: { icon: 'qr-code-outline', tone: 'warning' },
  booking_payment_returned: { icon: 'wallet-outline', tone: 'warning' },
  booking_time_released: { icon: 'hourglass-outline', tone: 'neutral' },
  booking_time_taken: { icon: 'calendar-outline', tone: 'error' },
  booking_declined: { icon: 'close-circle-outline', tone: 'error' },
  booking_paid: { icon: 'checkmark-circle-outline', tone: 'success' },
  booking_travelling: { icon: 'navigate-outline', tone: 'accent' },
  booking_arrived: { icon: 'location-outline', tone: 'accent' },
  booking_teaching: { icon: 'musical-notes-outline', tone: 'accent' },
  booking_completed: { icon: 'ribbon-outline', tone: 'success' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  time_off: { icon: 'close-circle-outline', tone: 'error' },
  time_off_refunded: { icon: 'close-circle-outline', tone: 'error' },
  series_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  booking_expired: { icon: 'hourglass-outline', tone: 'neutral' },
  booking_reopened: { icon: 'refresh', tone: 'warning' },
  reschedule_proposed: { icon: 'swap-horizontal', tone: 'warning' },
  reschedule_accepted: { icon: 'swap-horizontal', tone: 'success' },
  series_reschedule_proposed: { icon: 'swap-horizontal', tone: 'warning' },
  series_reschedule_accepted: { icon: 'swap-horizontal', tone: 'success' },
  reschedule_declined: { icon: 'swap-horizontal', tone: 'error' },
  reschedule_withdrawn: { icon: 'swap-horizontal', tone: 'neutral' },
  reschedule_lapsed: { icon: 'swap-horizontal', tone: 'neutral' },
  reminder_day: { icon: 'alarm-outline', tone: 'accent' },
  reminder_hour: { icon: 'alarm-outline', tone: 'warning' },
  continuation_due: { icon: 'repeat', tone: 'accent' },
  continuation_suggested: { icon: 'repeat', tone: 'accent' },
  message: { icon: 'chatbubble-outline', tone: 'accent' },
  missed_call: { icon: 'call-outline', tone: 'error' },
  lesson_note: { icon: 'book-outline', tone: 'accent' },
  new_review: { icon: 'star-outline', tone: 'warning' },
  payment_not_found: { icon: 'alert-circle-outline', tone: 'error' },
  fees_paid: { icon: 'checkmark-circle-outline', tone: 'success' },
  wallet_credit: { icon: 'wallet-outline', tone: 'success' },
  withdrawal_paid: { icon: 'business-outline', tone: 'success' },
  withdrawal_rejected: { icon: 'business-outline', tone: 'error' },
  application_approved: { icon: 'school-outline', tone: 'success' },
  application_rejected: { icon: 'school-outline', tone: 'error' },
  booking_report_resolved: { icon: 'shield-checkmark-outline', tone: 'neutral' },
  report_resolved: { icon: 'shield-checkmark-outline', tone: 'neutral' },
  applications_queued: { icon: 'school-outline', tone: 'warning' },
  payments_queued: { icon: 'receipt-outline', tone: 'warning' },
  withdrawals_queued: { icon: 'business-outline', tone: 'warning' },
  reports_queued: { icon: 'flag-outline', tone: 'warning' },
});

export function NotificationIcon({ kind }: { kind: NotificationKind }): ReactElement {
  return <IconCircle {...APPEARANCE_BY_KIND[kind]} />;
}
