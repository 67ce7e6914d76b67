import { useTranslation } from 'react-i18next';

import type { PaymentDue } from '@/api/generated';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { addDays, getBangkokDate, getTimestamp } from '@/utils/dates';

interface PaymentDueTexts {
  /** Whether the time is held, and until when it can be paid. */
  describeDeadline: (paymentDue: PaymentDue) => string;
  /** The same on a lesson that was dropped, where “this time” would mean the wrong one. */
  describeSeriesDeadline: (paymentDue: PaymentDue) => string;
  describeTakenDates: (takenStartTimes: string[]) => string;
}

export function usePaymentDueTexts(): PaymentDueTexts {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime, formatTimeSpan, joinDetails } = useFormatters();
  const now = useNow();

  function describeDeadline({ isTimeHeld, expiresAt }: PaymentDue): string {
    if (isTimeHeld) {
      const time = formatTimeSpan(getTimestamp(expiresAt) - now);
      return t('booking.hints.learner.awaitingPayment', { time });
    }
    const time = formatTime(expiresAt);
    const today = getBangkokDate(now);
    const date = getBangkokDate(expiresAt);
    if (date === today) return t('payment.due.byToday', { time });
    if (date === addDays(today, 1)) return t('payment.due.byTomorrow', { time });
    return t('payment.due.byDate', { time: formatDateTime(expiresAt) });
  }

  function describeSeriesDeadline({ isTimeHeld, expiresAt }: PaymentDue): string {
    return isTimeHeld
      ? t('payment.due.seriesWithin', { time: formatTimeSpan(getTimestamp(expiresAt) - now) })
      : t('payment.due.byDate', { time: formatDateTime(expiresAt) });
  }

  function describeTakenDates(takenStartTimes: string[]): string {
    const dates = takenStartTimes.map((startAt) => formatDate(getBangkokDate(startAt), 'short'));
    return t('payment.due.takenDates', { dates: joinDetails(...dates) });
  }

  return { describeDeadline, describeSeriesDeadline, describeTakenDates };
}
