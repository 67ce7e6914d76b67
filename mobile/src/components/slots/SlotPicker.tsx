import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { SlotDay } from '@/api/generated';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { type SlotCriteria, useSlotsQuery } from '@/hooks/bookings/useSlots';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsOffline } from '@/store/connectivity';
import { showSnackbar } from '@/store/snackbar';
import { type CalendarDate, getBangkokDate } from '@/utils/dates';
import { isSlotFree, listFreeDates, omitSlot } from '@/utils/slots';

import { SlotCalendar } from './SlotCalendar';
import { SlotGrid } from './SlotGrid';
import { CalendarMessage, SlotMessage, SlotSkeleton } from './SlotPlaceholders';

interface SlotPickerProps extends SlotCriteria {
  /** The start of the lesson being moved. Its day opens first, and it is not offered. */
  currentStartAt?: string;
  /** One of the server's start times. */
  value: string | null;
  /** Receives null when the user opens another day, and when a longer lesson does not fit. */
  onChange: (startAt: string | null) => void;
  /** Called when `value` stops being free for the duration that it was chosen with. */
  onUnavailable: () => void;
}

function LoadedSlotPicker({
  days,
  durationMin,
  currentStartAt,
  value,
  onChange,
  onUnavailable,
}: SlotPickerProps & { days: SlotDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const [openedDate, setOpenedDate] = useState<CalendarDate | null>(null);
  // The day of `value` stays open after `value` is cleared.
  if (value && getBangkokDate(value) !== openedDate) setOpenedDate(getBangkokDate(value));
  const [durationAtSelectionMin, setDurationAtSelectionMin] = useState(durationMin);
  const duration = formatDuration(durationMin);

  const unavailableValue = value && !isSlotFree(days, value) ? value : null;
  const reportUnavailableValue = useEffectEvent((startAt: string) => {
    if (durationMin <= durationAtSelectionMin) return onUnavailable();
    onChange(null);
    showSnackbar(t('request.slots.tooShort', { duration, time: formatTime(startAt) }));
  });
  useEffect(() => {
    if (unavailableValue) reportUnavailableValue(unavailableValue);
  }, [unavailableValue]);

  const freeDates = listFreeDates(days);
  const [firstFreeDate] = freeDates;
  if (!firstFreeDate) {
    return <CalendarMessage artwork="calendar" message={t('request.slots.none', { duration })} />;
  }

  const currentDate = currentStartAt && getBangkokDate(currentStartAt);
  const defaultDate = freeDates.find((date) => date === currentDate) ?? firstFreeDate;
  const selectedDate = openedDate ?? defaultDate;
  const nextFreeDate = freeDates.find((date) => date > selectedDate) ?? firstFreeDate;

  function selectDate(date: CalendarDate): void {
    setOpenedDate(date);
    if (value && date !== selectedDate) onChange(null);
  }

  function selectStart(startAt: string): void {
    setDurationAtSelectionMin(durationMin);
    onChange(startAt);
  }

  return (
    <SlotCalendar days={days} selectedDate={selectedDate} onSelectDate={selectDate}>
      <SlotGrid
        date={selectedDate}
        startTimes={days.find((day) => day.date === selectedDate)?.startTimes ?? []}
        value={value}
        onChange={selectStart}
        emptyState={
          <SlotMessage
            artwork="calendar"
            message={t('request.slots.noneOnDay', { duration })}
            action={{
              label: t('request.slots.showDay', { date: formatDate(nextFreeDate, 'short') }),
              onPress: () => selectDate(nextFreeDate),
            }}
          />
        }
      />
    </SlotCalendar>
  );
}

/** A teacher's free days and starts. It extends into its parent's gutter. */
export function SlotPicker(props: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: days, error, refetch } = useSlotsQuery(props);

  if (days) return <LoadedSlotPicker {...props} days={omitSlot(days, props.currentStartAt)} />;
  if (isOffline) {
    return <CalendarMessage artwork="satellite" message={t('request.slots.offline')} />;
  }
  if (error) {
    return (
      <CalendarMessage
        artwork="construction"
        message={getErrorMessage(error, t)}
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SlotSkeleton />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: -SPACING.gutter },
});
