import { nativeBackButton } from '@/adapters/backButton';
import { nativeCamera } from '@/adapters/camera';
import { nativeDateTimePicker } from '@/adapters/dateTimePicker';
import { nativeFiles } from '@/adapters/files';
import { nativeMediaPicker } from '@/adapters/mediaPicker';
import { nativePhoneSettings } from '@/adapters/phoneSettings';
import { nativePrint } from '@/adapters/print';
import type { DeviceAdapters } from '@/adapters/registry';
import { nativeScreenReader } from '@/adapters/screenReader';
import { nativeSecureStorage } from '@/adapters/secureStorage';
import { nativeVideo } from '@/adapters/video';
import { nativeWakeLock } from '@/adapters/wakeLock';

import { fixedLocation } from '../fakes/fixedLocation';
import { idleBackgroundTask } from '../fakes/idleBackgroundTask';
import { localOnlyNotifications } from '../fakes/localOnlyNotifications';
import { drawnMap } from '../fakes/map/drawnMap';
import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';
import { unavailableCalls } from '../fakes/unavailableCalls';

export const expoGoAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  backgroundTask: idleBackgroundTask,
  calendar: snackbarCalendar,
  calls: unavailableCalls,
  camera: nativeCamera,
  dateTimePicker: nativeDateTimePicker,
  files: nativeFiles,
  layoutDirection: rootViewLayoutDirection,
  location: fixedLocation,
  map: drawnMap,
  mediaPicker: nativeMediaPicker,
  notifications: localOnlyNotifications,
  phoneSettings: nativePhoneSettings,
  print: nativePrint,
  screenReader: nativeScreenReader,
  secureStorage: nativeSecureStorage,
  video: nativeVideo,
  wakeLock: nativeWakeLock,
};
