import { nativeBackButton } from './backButton';
import { nativeCalendar } from './calendar';
import { nativeCamera } from './camera';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeLayoutDirection } from './layoutDirection';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeMediaPicker } from './mediaPicker';
import type { DeviceAdapters } from './registry';
import { nativeSecureStorage } from './secureStorage';
import { nativeVideo } from './video';

export const nativeAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  calendar: nativeCalendar,
  camera: nativeCamera,
  dateTimePicker: nativeDateTimePicker,
  layoutDirection: nativeLayoutDirection,
  location: nativeLocation,
  map: nativeMap,
  mediaPicker: nativeMediaPicker,
  secureStorage: nativeSecureStorage,
  video: nativeVideo,
};
