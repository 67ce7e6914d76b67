import { nativeBackButton } from '@/adapters/backButton';
import type { DeviceAdapters } from '@/adapters/registry';
import { nativeSecureStorage } from '@/adapters/secureStorage';

import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';
import { snackbarCalendar } from '../fakes/snackbarCalendar';

export const expoGoAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  calendar: snackbarCalendar,
  layoutDirection: rootViewLayoutDirection,
  secureStorage: nativeSecureStorage,
};
