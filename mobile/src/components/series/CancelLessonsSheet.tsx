import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { ClosingReasonField } from '@/components/booking/ClosingReasonField';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCancelLessonsMutation } from '@/hooks/bookings/useBookingMutations';
import { useSeriesQuery } from '@/hooks/bookings/useSeries';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getOtherParty, MAX_CLOSING_REASON_LENGTH } from '@/utils/bookings';

import { LessonChecklist } from './LessonChecklist';

interface CancelLessonsSheetProps {
  /** Any lesson of the series. */
  booking: BookingListItem;
  initialBookingIds: string[];
  onClose: () => void;
}

export function CancelLessonsSheet({
  booking,
  initialBookingIds,
  onClose,
}: CancelLessonsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatLessonTitle, getFirstName } = useFormatters();
  const seriesQuery = useSeriesQuery(booking.id);
  const cancelMutation = useCancelLessonsMutation(booking.id);
  const [selectedIds, setSelectedIds] = useState(initialBookingIds);
  const [reason, setReason] = useState('');

  const otherParty = getOtherParty(booking);
  const lessons = (seriesQuery.data?.lessons ?? [])
    .filter((lesson) => lesson.isCancellable)
    .map((lesson) => lesson.booking);
  const selectedLessons = lessons.filter(({ id }) => selectedIds.includes(id));
  const count = selectedLessons.length;
  const refundSatang = selectedLessons.reduce(
    (sum, lesson) => sum + lesson.cancellationRefundSatang,
    0,
  );

  function handleConfirm(): void {
    const bookingIds = selectedLessons.map(({ id }) => id);
    const body = { bookingIds, expectedRefundSatang: refundSatang, reason };
    cancelMutation.mutate(body, { onSuccess: onClose });
  }

  const footer = (
    <>
      <ErrorNotice error={cancelMutation.error} />
      {refundSatang > 0 && (
        <AdaptiveRow
          accessible
          aria-live="polite"
          trailing={<Text variant="heading">{formatBaht(refundSatang)}</Text>}
        >
          <Text color="textSecondary">
            {t(`booking.cancellation.refundLabels.${booking.viewerRole}`, {
              name: getFirstName(otherParty),
            })}
          </Text>
        </AdaptiveRow>
      )}
      <Button
        variant="danger"
        label={
          count > 0 ? t('series.cancellation.confirm', { count }) : t('series.cancellation.choose')
        }
        requiresNetwork
        disabled={count === 0 || reason.length > MAX_CLOSING_REASON_LENGTH}
        isLoading={cancelMutation.isPending}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <Sheet
      title={t('series.cancellation.title')}
      subtitle={formatLessonTitle(booking.subject, otherParty)}
      hasUnsavedChanges={reason !== ''}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="lg">
        {seriesQuery.data ? (
          <LessonChecklist lessons={lessons} selectedIds={selectedIds} onChange={setSelectedIds} />
        ) : (
          <InlineQueryState query={seriesQuery} />
        )}
        <ClosingReasonField reader={otherParty} value={reason} onChange={setReason} />
      </Column>
    </Sheet>
  );
}
