import NetInfo from '@react-native-community/netinfo';
import { notifyManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';

import { type DeviceAdapters, registerAdapters } from '@/adapters/registry';
import { configureApiClient } from '@/api/client';

export function configureApp(apiUrl: string, adapters: DeviceAdapters): void {
  registerAdapters(adapters);
  configureApiClient(apiUrl);
  // By default NetInfo polls a third-party host. The app checks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // The default, a timer, lets a second tap arrive before a button knows of its pending mutation.
  notifyManager.setScheduler(queueMicrotask);
  void SplashScreen.preventAutoHideAsync();
}
