import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeCamera } from '@/adapters/camera';
import type { DeviceAdapters } from '@/adapters/registry';
import { nativeVideo } from '@/adapters/video';

import { browserBackButton } from '../fakes/browserBackButton';
import { browserMediaPicker } from '../fakes/browserMediaPicker';
import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';

export const previewAdapters: DeviceAdapters = {
  backButton: browserBackButton,
  calendar: snackbarCalendar,
  camera: nativeCamera,
  layoutDirection: rootViewLayoutDirection,
  mediaPicker: browserMediaPicker,
  secureStorage: AsyncStorage,
  video: nativeVideo,
};
