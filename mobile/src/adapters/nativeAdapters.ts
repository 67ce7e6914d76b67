import { nativeBackButton } from './backButton';
import { nativeBackgroundTask } from './backgroundTask';
import { nativeCalendar } from './calendar';
import { nativeCalls } from './calls';
import { nativeCamera } from './camera';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeFiles } from './files';
import { nativeLayoutDirection } from './layoutDirection';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeMediaPicker } from './mediaPicker';
import { nativeNotifications } from './notifications';
import { nativePhoneSettings } from './phoneSettings';
import { nativePrint } from './print';
import type { DeviceAdapters } from './registry';
import { nativeScreenReader } from './screenReader';
import { nativeSecureStorage } from './secureStorage';
import { nativeVideo } from './video';
import { nativeWakeLock } from './wakeLock';

export const nativeAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  backgroundTask: nativeBackgroundTask,
  calendar: nativeCalendar,
  calls: nativeCalls,
  camera: nativeCamera,
  dateTimePicker: nativeDateTimePicker,
  files: nativeFiles,
  layoutDirection: nativeLayoutDirection,
  location: nativeLocation,
  map: nativeMap,
  mediaPicker: nativeMediaPicker,
  notifications: nativeNotifications,
  phoneSettings: nativePhoneSettings,
  print: nativePrint,
  screenReader: nativeScreenReader,
  secureStorage: nativeSecureStorage,
  video: nativeVideo,
  wakeLock: nativeWakeLock,
};
