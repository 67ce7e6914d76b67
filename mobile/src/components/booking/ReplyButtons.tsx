import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAcceptBookingMutation, useDeclineBookingMutation } from '@/hooks/useBookingMutations';
import { useFormatters } from '@/hooks/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { isActionAllowed } from '@/utils/bookings';

interface ReplyButtonsProps {
  booking: BookingListItem;
  /** One reply answers every requested lesson of a series. */
  lessonCount: number;
  isCompact?: boolean;
}

export function ReplyButtons({ booking, lessonCount, isCompact }: ReplyButtonsProps): ReactElement {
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

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('booking.reply.decline')}
        isCompact={isCompact}
        requiresNetwork
        disabled={isAccepting}
        isLoading={isDeclining}
        onPress={confirmDecline}
      />
      {isActionAllowed(booking, 'accept') && (
        <Button
          label={t(`booking.reply.${scope}.accept`, { total: lessonCount })}
          isCompact={isCompact}
          requiresNetwork
          disabled={isDeclining}
          isLoading={isAccepting}
          onPress={() => acceptMutation.mutate()}
        />
      )}
    </ButtonRow>
  );
}
