import { nativeBackButton } from '@/adapters/backButton';
import { nativeCamera } from '@/adapters/camera';
import { nativeMediaPicker } from '@/adapters/mediaPicker';
import type { DeviceAdapters } from '@/adapters/registry';
import { nativeSecureStorage } from '@/adapters/secureStorage';
import { nativeVideo } from '@/adapters/video';

import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';

export const expoGoAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  calendar: snackbarCalendar,
  camera: nativeCamera,
  layoutDirection: rootViewLayoutDirection,
  mediaPicker: nativeMediaPicker,
  secureStorage: nativeSecureStorage,
  video: nativeVideo,
};
