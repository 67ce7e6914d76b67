import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '@/adapters/registry';

import { browserBackButton } from '../fakes/browserBackButton';
import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';

export const previewAdapters: DeviceAdapters = {
  backButton: browserBackButton,
  calendar: snackbarCalendar,
  layoutDirection: rootViewLayoutDirection,
  secureStorage: AsyncStorage,
};
