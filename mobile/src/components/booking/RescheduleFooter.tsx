import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@/api/errors';
import type { ReschedulePreview } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorMessage, ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { listMovingBookingIds } from '@/utils/series';

import { FreeCancellationNotice } from './FreeCancellationNotice';
import { OverlapNotice } from './OverlapNotice';

interface RescheduleFooterProps {
  newStartAt: string | null;
  preview: ReschedulePreview | undefined;
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: (expectedBookingIds: string[]) => void;
}

/** Holds the notices too, because a short phone scrolls the rest of the sheet away. */
export function RescheduleFooter({
  newStartAt,
  preview,
  error,
  isSubmitting,
  onSubmit,
}: RescheduleFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, formatWeeklyDay } = useFormatters();
  const moves = preview?.moves ?? [];
  const movingIds = listMovingBookingIds(moves);
  const obstacle = moves[0]?.obstacle;

  function getLabel(): string {
    if (!newStartAt || obstacle) return t('booking.reschedule.chooseTime');
    if (moves.length === 1) {
      return t('booking.reschedule.submit', { time: formatDateTime(newStartAt) });
    }
    return t('series.move.submit', {
      days: formatWeeklyDay(newStartAt),
      time: formatTime(newStartAt),
    });
  }

  return (
    <>
      {obstacle ? (
        <ErrorMessage message={translateErrorCode(obstacle, t)} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <OverlapNotice overlaps={preview?.overlaps ?? []} />
      {preview?.freeCancellationChange && !obstacle && (
        <FreeCancellationNotice change={preview.freeCancellationChange} />
      )}
      {moves.length > 1 && !obstacle && (
        <Text
          variant="captionStrong"
          color={movingIds.length < moves.length ? 'warning' : 'textSecondary'}
          isCentered
          aria-live="polite"
        >
          {t('series.move.summary', { moving: movingIds.length, total: moves.length })}
        </Text>
      )}
      <Button
        label={getLabel()}
        requiresNetwork
        disabled={!preview || Boolean(obstacle)}
        isLoading={isSubmitting}
        onPress={() => onSubmit(movingIds)}
      />
    </>
  );
}
