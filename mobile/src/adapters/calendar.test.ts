import { requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

function setPlatform(operatingSystem, version) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it.each([
  ['android', 14],
  ['ios', '17.0'],
])('needs no permission on %s %s', async (operatingSystem, version) => {
  setPlatform(operatingSystem, version);

  expect(await nativeCalendar.requestPermission()).toBe(true);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([true, false])('returns granted=%s from the prompt on iOS 16', async (granted) => {
  setPlatform('ios', '16.7.2');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted });

  expect(await nativeCalendar.requestPermission()).toBe(granted);
});
