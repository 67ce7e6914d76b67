import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { useAcceptBookingMutation, useDeclineBookingMutation } from '@/hooks/useBookingMutations';
import { useFormatters } from '@/hooks/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { isActionAllowed } from '@/utils/bookings';

interface ReplyButtonsProps {
  booking: BookingListItem;
  /** One reply answers every requested lesson of a series. */
  lessonCount: number;
  /** False where the caller knows that an acceptance would be refused. */
  canAccept?: boolean;
  /** Fits beside a row's text. */
  isCompact?: boolean;
}

export function ReplyButtons({
  booking,
  lessonCount,
  canAccept = true,
  isCompact,
}: ReplyButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const acceptMutation = useAcceptBookingMutation(booking.id);
  const declineMutation = useDeclineBookingMutation(booking.id);
  // After a success the buttons stay mounted until their list is refetched.
  const isAccepting = acceptMutation.isPending || acceptMutation.isSuccess;
  const isDeclining = declineMutation.isPending || declineMutation.isSuccess;
  const scope = lessonCount > 1 ? 'series' : 'lesson';

  function confirmDecline(): void {
    requestConfirmation({
      title: t(`booking.reply.${scope}.declineTitle`),
      message: t('booking.reply.declineMessage', { name: getFirstName(booking.learner) }),
      confirmLabel: t('booking.reply.confirmDecline'),
      cancelLabel: t('booking.actions.notNow'),
      isDestructive: true,
      onConfirm: () => declineMutation.mutate(),
    });
  }

  const acceptLabel = t(`booking.reply.${scope}.accept`, { total: lessonCount });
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
    onPress: confirmDecline,
  };

  if (isCompact) {
    return (
      <>
        <IconButton icon="close" variant="outlined" {...declineProps} />
        {acceptButton}
      </>
    );
  }
  return (
    <ButtonRow>
      <Button variant="secondary" isLoading={isDeclining} {...declineProps} />
      {acceptButton}
    </ButtonRow>
  );
}
