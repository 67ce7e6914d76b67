import { nativeBackButton } from './backButton';
import { nativeCalendar } from './calendar';
import { nativeLayoutDirection } from './layoutDirection';
import type { DeviceAdapters } from './registry';
import { nativeSecureStorage } from './secureStorage';

export const nativeAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  calendar: nativeCalendar,
  layoutDirection: nativeLayoutDirection,
  secureStorage: nativeSecureStorage,
};
