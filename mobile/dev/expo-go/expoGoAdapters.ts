import { nativeBackButton } from '@/adapters/backButton';
import type { DeviceAdapters } from '@/adapters/registry';
import { nativeSecureStorage } from '@/adapters/secureStorage';

import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';

export const expoGoAdapters: DeviceAdapters = {
  backButton: nativeBackButton,
  layoutDirection: rootViewLayoutDirection,
  secureStorage: nativeSecureStorage,
};
