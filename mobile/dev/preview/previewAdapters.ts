import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '@/adapters/registry';
import { nativeVideo } from '@/adapters/video';

import { absentScreenReader } from '../fakes/absentScreenReader';
import { browserBackButton } from '../fakes/browserBackButton';
import { browserCalls } from '../fakes/browserCalls';
import { browserCamera } from '../fakes/browserCamera';
import { browserDownloads } from '../fakes/browserDownloads';
import { browserMediaPicker } from '../fakes/browserMediaPicker';
import { browserNotifications } from '../fakes/browserNotifications';
import { browserPrint } from '../fakes/browserPrint';
import { fixedLocation } from '../fakes/fixedLocation';
import { gridDateTimePicker } from '../fakes/gridDateTimePicker';
import { idleBackgroundTask } from '../fakes/idleBackgroundTask';
import { drawnMap } from '../fakes/map/drawnMap';
import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';
import { snackbarPhoneSettings } from '../fakes/snackbarPhoneSettings';

export const previewAdapters: DeviceAdapters = {
  backButton: browserBackButton,
  backgroundTask: idleBackgroundTask,
  calendar: snackbarCalendar,
  calls: browserCalls,
  camera: browserCamera,
  dateTimePicker: gridDateTimePicker,
  files: browserDownloads,
  layoutDirection: rootViewLayoutDirection,
  location: fixedLocation,
  map: drawnMap,
  mediaPicker: browserMediaPicker,
  notifications: browserNotifications,
  phoneSettings: snackbarPhoneSettings,
  print: browserPrint,
  screenReader: absentScreenReader,
  secureStorage: AsyncStorage,
  video: nativeVideo,
  // A computer continues an upload while its display is off.
  wakeLock: { acquire: () => () => {} },
};
