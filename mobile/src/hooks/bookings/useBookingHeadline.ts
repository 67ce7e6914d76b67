import { useTranslation } from 'react-i18next';

import type { BookingDetail, PaymentDue } from '@/api/generated';
import type { ArtworkName } from '@/constants/artwork';
import { createEnumTable } from '@/constants/enumTable';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import type { Tone } from '@/constants/theme';
import { usePaymentDueTexts } from '@/hooks/money/usePaymentDueTexts';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import {
  type BookingStage,
  FAILED_STATUSES,
  getBookingStage,
  getOtherParty,
  getRemainingTimeMs,
  hasCounterProposal,
  isLessonTimeTaken,
} from '@/utils/bookings';

interface Headline {
  title: string;
  hints: string[];
  tone: Tone;
  artwork: ArtworkName;
}

/** A stage without artwork shows the subject's. */
const STAGE_STYLES = createEnumTable<BookingStage, { tone: Tone; artwork?: ArtworkName }>({
  unknown: { tone: 'neutral' },
  requested: { tone: 'accent', artwork: 'hourglass' },
  awaitingPayment: { tone: 'warning', artwork: 'purse' },
  paymentOverdue: { tone: 'warning', artwork: 'purse' },
  confirmed: { tone: 'accent' },
  travelling: { tone: 'accent', artwork: 'scooter' },
  arrived: { tone: 'accent', artwork: 'house' },
  teaching: { tone: 'accent' },
  completed: { tone: 'accent', artwork: 'celebration' },
  declined: { tone: 'neutral', artwork: 'emptyMailbox' },
  cancelled: { tone: 'neutral', artwork: 'calendar' },
  expired: { tone: 'neutral', artwork: 'hourglass' },
});

/** What the booking's state means to the viewer, and what happens to their time and money. */
export function useBookingHeadline(booking: BookingDetail): Headline {
  const { t } = useTranslation();
  const { formatBaht, formatTimeSpan, getFirstName } = useFormatters();
  const { describeDeadline, describeSeriesDeadline, describeTakenDates } = usePaymentDueTexts();
  const now = useNow();
  const { viewerRole, paymentDue, refundedSatang, transferCreditSatang } = booking;
  const name = getFirstName(getOtherParty(booking));
  const stage = getBookingStage(booking);
  const isUnpaid = stage === 'awaitingPayment' || stage === 'paymentOverdue';
  const isTimeTaken = isLessonTimeTaken(booking);

  function describeMoney(): string | null {
    if (refundedSatang > 0) {
      return t('booking.hints.learner.refunded', { amount: formatBaht(refundedSatang) });
    }
    if (transferCreditSatang > 0) {
      return t('payment.due.transferInWallet', { amount: formatBaht(transferCreditSatang) });
    }
    return null;
  }

  function listPaymentHints(due: PaymentDue): string[] {
    const takenHints =
      due.takenStartTimes.length > 0 ? [describeTakenDates(due.takenStartTimes)] : [];
    return [...takenHints, describeDeadline(due)];
  }

  /** For a lesson that will not take place. The rest of its series may still await payment. */
  function listDroppedLessonHints(): string[] {
    const moneyHint = describeMoney();
    if (!paymentDue?.lessonCount || paymentDue.claimedPaymentId !== null) {
      return [moneyHint ?? t('booking.hints.learner.nothingDue')];
    }
    const amount = formatBaht(paymentDue.totalSatang);
    const hints = [
      moneyHint,
      t('payment.due.otherLessons', { amount }),
      describeSeriesDeadline(paymentDue),
    ];
    return hints.filter((hint) => hint !== null);
  }

  function listHints(): string[] {
    const time = formatTimeSpan(getRemainingTimeMs(booking, now));
    if (stage === 'requested') return [t(`booking.hints.${viewerRole}.requested`, { name, time })];
    if (viewerRole === 'teacher') {
      return isUnpaid && !isTimeTaken ? [t(`booking.hints.teacher.${stage}`, { time })] : [];
    }
    if (isUnpaid && paymentDue && !isTimeTaken) return listPaymentHints(paymentDue);
    return FAILED_STATUSES.includes(booking.status) ? listDroppedLessonHints() : [];
  }

  if (isUnpaid && paymentDue?.claimedPaymentId) {
    const hint = t(isTimeTaken ? 'payment.claim.timeTaken' : 'payment.claim.checkingMessage');
    return {
      title: t('payment.claim.checkingTitle'),
      hints: [hint],
      tone: 'warning',
      artwork: 'receipt',
    };
  }
  if (isTimeTaken) {
    return {
      title: t('payment.due.timeTaken'),
      hints: listHints(),
      tone: 'neutral',
      artwork: 'calendar',
    };
  }
  if (hasCounterProposal(booking)) {
    const title = t('booking.headlines.learner.counterProposal', { name });
    return { title, hints: [], tone: 'warning', artwork: 'calendar' };
  }
  // A question, because a teacher who did arrive may have forgotten to say so.
  if (booking.cancellationRule === 'teacher_absent') {
    return {
      title: t('booking.headlines.learner.teacherAbsent', { name }),
      hints: [t('booking.hints.learner.teacherAbsent')],
      tone: 'warning',
      artwork: 'hourglass',
    };
  }
  return {
    title: t(`booking.headlines.${viewerRole}.${stage}`, { name }),
    hints: listHints(),
    artwork: SUBJECT_ARTWORK[booking.subject],
    ...STAGE_STYLES[stage],
  };
}
