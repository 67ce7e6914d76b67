import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTextField } from '@/components/ui/SheetTextField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  hasUnreviewedLessons,
  type HoursChange,
  useCoveredLessonsQuery,
  useSaveHoursMutation,
} from '@/hooks/teaching/useAvailability';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { showSnackbar } from '@/store/snackbar';
import { MAX_CLOSING_REASON_LENGTH } from '@/utils/bookings';

import { CoveredLessonList } from './CoveredLessonList';

interface CoveredLessonsSheetProps {
  change: HoursChange;
  onSaved: () => void;
  onClose: () => void;
}

/** Lists the lessons that `change` covers, and saves it with the cancellation of the ticked ones. */
export function CoveredLessonsSheet({
  change,
  onSaved,
  onClose,
}: CoveredLessonsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateRange } = useFormatters();
  const lessonsQuery = useCoveredLessonsQuery(change);
  const saveMutation = useSaveHoursMutation();
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const [reviewedIds, setReviewedIds] = useState<string[] | null>(null);
  const [message, setMessage] = useState('');
  // Grows only after a refusal: a row that arrived just before a tap would be cancelled unseen.
  const [listedIds, setListedIds] = useState<string[] | null>(null);
  if (lessonsQuery.data && !listedIds) setListedIds(lessonsQuery.data.map(({ id }) => id));

  const lessons = lessonsQuery.data?.filter(({ id }) => listedIds?.includes(id)) ?? [];
  const lessonIds = lessons.map(({ id }) => id);
  const tickedLessons = lessons.filter(({ id }) => !keptIds.includes(id));
  const count = tickedLessons.length;
  const refundSatang = tickedLessons.reduce(
    (sum, lesson) => sum + lesson.cancellationRefundSatang,
    0,
  );
  const isMessageTooLong = count > 0 && message.length > MAX_CLOSING_REASON_LENGTH;
  const kind = 'timeOff' in change ? 'timeOff' : 'hours';
  const title =
    'timeOff' in change
      ? t('availability.covered.timeOff.title', {
          dates: formatDateRange(change.timeOff.fromDate, change.timeOff.toDate, 'dayMonth'),
        })
      : t('availability.covered.hours.title');

  function handleSuccess(): void {
    showSnackbar(count > 0 ? t('availability.covered.done') : t('availability.saved'));
    onSaved();
  }

  function handleError(error: Error): void {
    if (!hasUnreviewedLessons(error)) return;
    setReviewedIds(lessonIds);
    void lessonsQuery.refetch().then(() => setListedIds(null));
  }

  function handleConfirm(): void {
    const decisions = {
      cancelBookingIds: tickedLessons.map(({ id }) => id),
      keepBookingIds: keptIds,
      message: count > 0 ? message : '',
    };
    saveMutation.mutate({ change, decisions }, { onSuccess: handleSuccess, onError: handleError });
  }

  const footer = (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button
        requiresNetwork
        label={
          count > 0
            ? t(`availability.covered.${kind}.confirm`, { count })
            : t('availability.covered.confirmKeep')
        }
        disabled={!lessonsQuery.data || isMessageTooLong}
        isLoading={saveMutation.isPending || (saveMutation.isError && lessonsQuery.isRefetching)}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle={lessonsQuery.data && t('availability.covered.subtitle')}
      footer={footer}
      hasUnsavedChanges={message !== '' || keptIds.length > 0}
      onClose={onClose}
    >
      <InlineQueryState query={lessonsQuery} skeleton={<SkeletonRows rowCount={4} />} />
      <Column gap="md">
        {lessonsQuery.data && (
          <CoveredLessonList
            lessons={lessons}
            newLessons={lessons.filter(({ id }) => reviewedIds && !reviewedIds.includes(id))}
            keptIds={keptIds}
            onKeptIdsChange={setKeptIds}
          />
        )}
        {count > 0 && (
          <>
            <SheetTextField
              multiline
              label={t('availability.covered.message')}
              hint={t('availability.covered.messageHint')}
              error={
                isMessageTooLong
                  ? t('common.tooLong', { limit: MAX_CLOSING_REASON_LENGTH })
                  : undefined
              }
              characterLimit={MAX_CLOSING_REASON_LENGTH}
              initialValue={message}
              onChangeText={setMessage}
            />
            <Text variant="caption">
              {refundSatang > 0
                ? t('availability.covered.refund', { amount: formatBaht(refundSatang) })
                : t('availability.covered.noRefund')}
              {tickedLessons.some(({ seriesLength }) => seriesLength > 1) &&
                ` ${t('availability.covered.otherWeeksStay')}`}
            </Text>
          </>
        )}
      </Column>
    </Sheet>
  );
}
