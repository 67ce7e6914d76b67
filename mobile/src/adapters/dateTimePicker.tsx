import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Language } from '@/api/generated';
import { COLORS, type ColorScheme } from '@/constants/theme';
import { GRID_STEP_MIN } from '@/utils/timeWindows';

/**
 * Every `Date` is read by its local fields. The library's `timeZoneName` is not used, because
 * Android's calendar applies `minimumDate` and `maximumDate` in the phone's zone regardless.
 */
export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface PickerProps {
  options: PickerOptions;
  language: Language;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  onDismiss: () => void;
  onError: (error: Error) => void;
}

export interface DateTimePickerAdapter {
  /** A `dialog` has its own buttons and calls `onChange` once. An `inline` picker is a plain view. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}

/** The library's own component resets the open dialog whenever a callback's identity changes. */
function AndroidPicker({ options, onChange, onDismiss, onError }: PickerProps): null {
  const { mode } = options;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      // The clock face draws every minute, whatever `minuteInterval` is.
      display: mode === 'time' ? 'spinner' : 'default',
      is24Hour: true,
      minuteInterval: GRID_STEP_MIN,
      onValueChange: (_event, value) => onChange(value),
      onDismiss,
      onError,
    }),
  );
  const closeDialog = useEffectEvent(() => void DateTimePickerAndroid.dismiss(mode).catch(onError));

  useEffect(() => {
    openDialog();
    return () => closeDialog();
  }, []);
  return null;
}

function IosPicker({ options, language, colorScheme, onChange }: PickerProps): ReactElement {
  return (
    <PlatformPicker
      {...options}
      display={options.mode === 'time' ? 'spinner' : 'inline'}
      minuteInterval={GRID_STEP_MIN}
      // The app shows 24-hour times, and iOS takes the hour cycle from the locale.
      locale={options.mode === 'time' ? 'en-GB' : language}
      themeVariant={colorScheme}
      accentColor={COLORS[colorScheme].accentText}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.picker}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
