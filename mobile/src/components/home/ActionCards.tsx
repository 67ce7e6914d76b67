import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem, UnpaidRequest } from '@/api/generated';
import { PayButton } from '@/components/payment/PayButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { useActionItemsQuery } from '@/hooks/bookings/useActionItems';
import { usePaymentDueTexts } from '@/hooks/money/usePaymentDueTexts';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ActionCard } from './ActionCard';

function UnpaidRequestCard({ booking, paymentDue }: UnpaidRequest): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonTitle, getFirstName, joinDetails } = useFormatters();
  const { describeDeadline, describeTakenDates } = usePaymentDueTexts();
  const navigation = useNavigation();
  const { id: bookingId, teacher } = booking;
  const { claimedPaymentId, takenStartTimes } = paymentDue;
  const lessonText = joinDetails(
    formatLessonTitle(booking.subject, teacher),
    formatDateTime(booking.startAt),
  );

  function openBooking(): void {
    navigation.navigate('BookingDetail', { bookingId });
  }

  function openPrefilledRequest(): void {
    navigation.navigate('BookingRequest', { teacherId: teacher.id, sourceBookingId: bookingId });
  }

  if (claimedPaymentId !== null) {
    return (
      <ActionCard
        artwork="receipt"
        title={t('payment.claim.checkingTitle')}
        detail={lessonText}
        onPress={openBooking}
      />
    );
  }
  if (paymentDue.lessonCount === 0) {
    return (
      <ActionCard
        artwork="calendar"
        title={t('payment.due.timeTaken')}
        detail={lessonText}
        onPress={openBooking}
      >
        <Button
          label={t('payment.due.otherTimes')}
          isCompact
          requiresNetwork
          onPress={openPrefilledRequest}
        />
      </ActionCard>
    );
  }
  return (
    <ActionCard
      artwork="purse"
      title={t('booking.headlines.learner.awaitingPayment', { name: getFirstName(teacher) })}
      detail={takenStartTimes.length > 0 ? describeTakenDates(takenStartTimes) : undefined}
      hint={describeDeadline(paymentDue)}
      onPress={openBooking}
    >
      <PayButton paymentDue={paymentDue} isCompact />
    </ActionCard>
  );
}

function ProposedTimeCard({ booking }: { booking: BookingListItem }): ReactElement | null {
  const { t } = useTranslation();
  const { appendLearnerNames, formatDateTime, formatLessonTitle, getFirstName } = useFormatters();
  const navigation = useNavigation();
  const lessonTitle = formatLessonTitle(booking.subject, booking.teacher);
  if (!booking.pendingReschedule) return null;
  return (
    <ActionCard
      artwork="calendar"
      title={t('booking.proposal.titles.incoming', { name: getFirstName(booking.teacher) })}
      detail={appendLearnerNames(lessonTitle, booking.learnerProfiles)}
      hint={formatDateTime(booking.pendingReschedule.newStartAt)}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

/** What awaits the learner. Renders nothing when nothing does. */
export function ActionCards(): ReactElement | null {
  const { unpaidRequests = [], proposals = [] } = useActionItemsQuery().data ?? {};
  if (unpaidRequests.length === 0 && proposals.length === 0) return null;
  return (
    <Column gap="sm">
      {unpaidRequests.map((request) => (
        <UnpaidRequestCard key={request.booking.id} {...request} />
      ))}
      {proposals.map((booking) => (
        <ProposedTimeCard key={booking.id} booking={booking} />
      ))}
    </Column>
  );
}
