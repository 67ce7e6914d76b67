import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '@/adapters/registry';

import { browserBackButton } from '../fakes/browserBackButton';
import { rootViewLayoutDirection } from '../fakes/rootViewLayoutDirection';

export const previewAdapters: DeviceAdapters = {
  backButton: browserBackButton,
  layoutDirection: rootViewLayoutDirection,
  secureStorage: AsyncStorage,
};
