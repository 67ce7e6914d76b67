import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { useAcceptBookingMutation } from '@/hooks/bookings/useBookingMutations';
import { isActionAllowed } from '@/utils/bookings';

import { DeclineSheet } from './DeclineSheet';

interface ReplyButtonsProps {
  booking: BookingListItem;
  /** One reply answers every requested lesson of a series. */
  lessonCount: number;
  /** Those that an acceptance would book. */
  freeLessonCount: number;
  /** False where the caller knows that an acceptance would be refused. */
  canAccept: boolean;
  /** Fits beside a row's text. */
  isCompact?: boolean;
}

export function ReplyButtons({
  booking,
  lessonCount,
  freeLessonCount,
  canAccept,
  isCompact,
}: ReplyButtonsProps): ReactElement {
  const { t } = useTranslation();
  const acceptMutation = useAcceptBookingMutation(booking.id);
  const [declineStep, setDeclineStep] = useState<'confirming' | 'done' | null>(null);
  // After a success the buttons stay mounted until their list is refetched.
  const isAccepting = acceptMutation.isPending || acceptMutation.isSuccess;
  const isDeclining = declineStep === 'done';
  const scope = lessonCount > 1 ? 'series' : 'lesson';

  const acceptLabel =
    freeLessonCount < lessonCount
      ? t('booking.reply.acceptFree', { free: freeLessonCount, total: lessonCount })
      : t(`booking.reply.${scope}.accept`, { total: lessonCount });
  const acceptButton = canAccept && isActionAllowed(booking, 'accept') && (
    <Button
      label={isCompact ? t('booking.reply.lesson.accept') : acceptLabel}
      aria-label={acceptLabel}
      isCompact={isCompact}
      requiresNetwork
      disabled={isDeclining}
      isLoading={isAccepting}
      onPress={() => acceptMutation.mutate()}
    />
  );
  const declineProps = {
    label: t('booking.reply.decline'),
    requiresNetwork: true,
    disabled: isAccepting || isDeclining,
    onPress: () => setDeclineStep('confirming'),
  };

  return (
    <>
      {isCompact ? (
        <>
          <IconButton icon="close" variant="outlined" {...declineProps} />
          {acceptButton}
        </>
      ) : (
        <ButtonRow>
          <Button variant="secondary" isLoading={isDeclining} {...declineProps} />
          {acceptButton}
        </ButtonRow>
      )}
      {declineStep === 'confirming' && (
        <DeclineSheet
          booking={booking}
          scope={scope}
          onDeclined={() => setDeclineStep('done')}
          onClose={() => setDeclineStep(null)}
        />
      )}
    </>
  );
}
