// The package's default exports of these functions throw.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location?: string;
}

export interface CalendarAdapter {
  /** Returns false when the user refuses. */
  requestPermission: () => Promise<boolean>;
  /** Opens the system's editor, in which the user saves or discards the event. */
  openEventEditor: (event: CalendarEvent) => Promise<unknown>;
}

// Android and later iOS versions run the editor outside the app, so it needs no permission.
const LAST_IOS_VERSION_REQUIRING_PERMISSION = 16;

export const nativeCalendar: CalendarAdapter = {
  async requestPermission() {
    const isPermissionRequired =
      Platform.OS === 'ios' &&
      Number.parseInt(Platform.Version, 10) <= LAST_IOS_VERSION_REQUIRING_PERMISSION;
    if (!isPermissionRequired) return true;
    return (await requestCalendarPermissionsAsync()).granted;
  },
  openEventEditor: createEventInCalendarAsync,
};
