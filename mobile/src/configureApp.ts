import NetInfo from '@react-native-community/netinfo';
import * as SplashScreen from 'expo-splash-screen';

import { type DeviceAdapters, registerAdapters } from '@/adapters/registry';
import { configureApiClient } from '@/api/client';
import { presentUnreadNotifications } from '@/api/unreadNotifications';

export function configureApp(apiUrl: string, adapters: DeviceAdapters): void {
  registerAdapters(adapters);
  configureApiClient(apiUrl);
  adapters.backgroundTask.defineTask(presentUnreadNotifications);
  // By default NetInfo polls a third-party host. The app checks its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  void SplashScreen.preventAutoHideAsync();
}
