import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeCamera } from '@/adapters/camera';
import type { DeviceAdapters } from '@/adapters/registry';
import { nativeVideo } from '@/adapters/video';

import { browserBackButton } from '../fakes/browserBackButton';
import { browserMediaPicker } from '../fakes/browserMediaPicker';
import { fixedLocation } from '../fakes/fixedLocation';
import { gridDateTimePicker } from '../fakes/gridDateTimePicker';
import { drawnMap } from '../fakes/map/drawnMap';
import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';

export const previewAdapters: DeviceAdapters = {
  backButton: browserBackButton,
  calendar: snackbarCalendar,
  camera: nativeCamera,
  dateTimePicker: gridDateTimePicker,
  layoutDirection: rootViewLayoutDirection,
  location: fixedLocation,
  map: drawnMap,
  mediaPicker: browserMediaPicker,
  secureStorage: AsyncStorage,
  video: nativeVideo,
};
