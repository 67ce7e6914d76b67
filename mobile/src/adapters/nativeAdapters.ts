import { nativeBackButton } from './backButton';
import { nativeLayoutDirection } from './layoutDirection';
import type { DeviceAdapters } from './registry';
import { nativeSecureStorage } from './secureStorage';

export const nativeAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  layoutDirection: nativeLayoutDirection,
  secureStorage: nativeSecureStorage,
};
