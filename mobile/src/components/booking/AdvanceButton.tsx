import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type AdvanceSteps, useAdvanceBookingMutation } from '@/hooks/bookings/useBookingMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { requestConfirmation } from '@/store/confirmation';
import { MAX_OVERRUN_MS } from '@/utils/agenda';
import { isActionAllowed } from '@/utils/bookings';
import { getTimestamp, MINUTE_MS } from '@/utils/dates';

interface AdvanceButtonProps {
  booking: BookingListItem;
  isCompact?: boolean;
}

const ADVANCE_STATUSES = ['travelling', 'arrived', 'teaching', 'completed'] as const;
// A lesson may begin a little early. Any earlier, the tap was probably meant for another one.
const MAX_EARLY_START_MS = 30 * MINUTE_MS;

/**
 * The teacher's next step or, once the lesson is over, all its remaining ones. Renders nothing
 * unless the booking is confirmed.
 */
export function AdvanceButton({ booking, isCompact }: AdvanceButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime, formatTime } = useFormatters();
  const advanceMutation = useAdvanceBookingMutation(booking.id);
  const isOverdue = useNow() > getTimestamp(booking.endAt) + MAX_OVERRUN_MS;
  const nextStatus = ADVANCE_STATUSES.find((status) => status === booking.nextStatus);
  if (!nextStatus) return null;

  const targetStatus = isOverdue ? 'completed' : nextStatus;
  const laterStatuses = ADVANCE_STATUSES.slice(ADVANCE_STATUSES.indexOf(nextStatus) + 1);
  const steps: AdvanceSteps = isOverdue ? [nextStatus, ...laterStatuses] : [nextStatus];
  const isAwaitingRefetch = advanceMutation.data?.data.status === targetStatus;

  function confirmEarlyStart(): void {
    requestConfirmation({
      title: t('booking.advance.earlyStartTitle', { time: formatTime(booking.startAt) }),
      message: t('booking.advance.earlyStartMessage'),
      confirmLabel: t('booking.advance.earlyStartConfirm'),
      cancelLabel: t('booking.actions.notNow'),
      onConfirm: () => advanceMutation.mutate(steps),
    });
  }

  function confirmCompletion(isEarly: boolean): void {
    const earning = formatBaht(booking.earningSatang ?? 0);
    requestConfirmation({
      title: isEarly
        ? t('booking.completion.earlyTitle', { time: formatTime(booking.startAt) })
        : t('booking.completion.title'),
      message:
        booking.dueSatang > 0
          ? t('booking.completion.cashMessage', { amount: formatBaht(booking.dueSatang), earning })
          : t('booking.completion.prepaidMessage', { earning }),
      confirmLabel: t('booking.completion.confirm'),
      cancelLabel: t('booking.actions.notNow'),
      onConfirm: () => advanceMutation.mutate(steps),
    });
  }

  function handlePress(): void {
    const isEarly = Date.now() < getTimestamp(booking.startAt) - MAX_EARLY_START_MS;
    if (targetStatus === 'completed') confirmCompletion(isEarly);
    else if (targetStatus === 'teaching' && isEarly) confirmEarlyStart();
    else advanceMutation.mutate(steps);
  }

  return (
    <Column gap="sm">
      {booking.nextStatusUnlocksAt !== null && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('booking.advance.unlocksAt', { time: formatDateTime(booking.nextStatusUnlocksAt) })}
        </Text>
      )}
      <Button
        label={t(`booking.advance.${targetStatus}`)}
        isCompact={isCompact}
        requiresNetwork
        disabled={!isActionAllowed(booking, 'advance')}
        isLoading={advanceMutation.isPending || isAwaitingRefetch}
        onPress={handlePress}
      />
    </Column>
  );
}
