import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickerOptions } from '@/adapters/dateTimePicker';
import { getAdapters } from '@/adapters/registry';
import { showError } from '@/api/errors';
import { useThemeScheme } from '@/hooks/ui/useTheme';
import { useLanguage } from '@/store/language';
import { CALENDAR_DATE_FORMAT, type CalendarDate } from '@/utils/dates';
import { MINUTES_PER_HOUR } from '@/utils/timeWindows';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DialogProps<Value> {
  title: string;
  value: Value;
  onPick: (value: Value) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

interface DateDialogProps extends DialogProps<CalendarDate> {
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

// No time zone changes its clocks on this date, so every time of day exists on it.
const TIME_PICKER_DATE = '2024-01-15';
// Midnight does not exist on the day on which some time zones change their clocks.
const DATE_PICKER_HOUR = 12;

function PickerDialog({
  title,
  onPick,
  onClose,
  ...options
}: DialogProps<Date> & PickerOptions): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colorScheme = useThemeScheme();
  const [value, setValue] = useState(options.value);
  const { dateTimePicker } = getAdapters();
  const hasOwnDialog = dateTimePicker.presentation === 'dialog';

  function confirmValue(pickedValue: Date): void {
    onPick(pickedValue);
    onClose();
  }

  const picker = (
    <dateTimePicker.Picker
      options={{ ...options, value }}
      language={language}
      colorScheme={colorScheme}
      onChange={hasOwnDialog ? confirmValue : setValue}
      onDismiss={onClose}
      onError={showError}
    />
  );
  if (hasOwnDialog) return picker;

  const footer = <Button label={t('common.actions.done')} onPress={() => confirmValue(value)} />;
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {picker}
    </Sheet>
  );
}

/** The platform's calendar, open while it is mounted. */
export function DateDialog({
  value,
  minDate,
  maxDate,
  onPick,
  ...dialogProps
}: DateDialogProps): ReactElement {
  return (
    <PickerDialog
      {...dialogProps}
      mode="date"
      value={dayjs(value).hour(DATE_PICKER_HOUR).toDate()}
      minimumDate={dayjs(minDate).startOf('day').toDate()}
      maximumDate={dayjs(maxDate).endOf('day').toDate()}
      onPick={(date) => onPick(dayjs(date).format(CALENDAR_DATE_FORMAT))}
    />
  );
}

/** The platform's time picker, open while it is mounted. Values are minutes after midnight. */
export function TimeDialog({ value, onPick, ...dialogProps }: DialogProps<number>): ReactElement {
  return (
    <PickerDialog
      {...dialogProps}
      mode="time"
      value={dayjs(TIME_PICKER_DATE).minute(value).toDate()}
      onPick={(time) => onPick(time.getHours() * MINUTES_PER_HOUR + time.getMinutes())}
    />
  );
}
