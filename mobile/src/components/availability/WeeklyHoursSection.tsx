import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionLabel';
import type { AvailabilityEditor } from '@/hooks/teaching/useAvailability';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { showSnackbar } from '@/store/snackbar';
import { DEFAULT_WINDOW, type TimeWindow } from '@/utils/timeWindows';
import { getWeekdayDate, listWindows, replaceWindows, WEEKDAYS } from '@/utils/weeklyHours';

import { WeekdayRow } from './WeekdayRow';
import { type WeekdayHours, WeekdaySheet } from './WeekdaySheet';

export function WeeklyHoursSection({ availability, saveEdit }: AvailabilityEditor): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [editedHours, setEditedHours] = useState<WeekdayHours | null>(null);
  // By weekday, so that switching a day on again brings its hours back.
  const clearedWindowsRef = useRef(new Map<number, TimeWindow[]>());

  function saveWindows(weekdays: number[], windows: TimeWindow[]): void {
    saveEdit((current) => replaceWindows(current, weekdays, windows));
  }

  function restoreWeekday(weekday: number): void {
    saveWindows([weekday], clearedWindowsRef.current.get(weekday) ?? [DEFAULT_WINDOW]);
  }

  function offerUndo(weekday: number): void {
    const name = formatDate(getWeekdayDate(weekday), 'longWeekday');
    showSnackbar(t('availability.weekly.switchedOff', { weekday: name }), {
      label: t('common.actions.undo'),
      onPress: () => restoreWeekday(weekday),
    });
  }

  function clearWeekday(weekday: number): void {
    clearedWindowsRef.current.set(weekday, listWindows(availability, weekday));
    saveEdit((current) => replaceWindows(current, [weekday], []), {
      onSuccess: () => offerUndo(weekday),
    });
  }

  function handleToggle(weekday: number, isOn: boolean): void {
    if (isOn) restoreWeekday(weekday);
    else clearWeekday(weekday);
  }

  function handleSheetSave(weekdays: number[], windows: TimeWindow[]): void {
    saveWindows(weekdays, windows);
    setEditedHours(null);
  }

  return (
    <>
      <SectionHeader title={t('availability.weekly.title')} />
      {WEEKDAYS.map((weekday) => (
        <WeekdayRow
          key={weekday}
          weekday={weekday}
          windows={listWindows(availability, weekday)}
          onToggle={(isOn) => handleToggle(weekday, isOn)}
          onEdit={(windows) => setEditedHours({ weekday, windows })}
        />
      ))}
      {editedHours && (
        <WeekdaySheet
          initialHours={editedHours}
          onSave={handleSheetSave}
          onClose={() => setEditedHours(null)}
        />
      )}
    </>
  );
}
