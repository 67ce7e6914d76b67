import * as Location from 'expo-location';

import type { GeoPoint } from '@/api/generated';
import { MINUTE_MS } from '@/utils/dates';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Requires the permission. Returns null while the phone's location services are off. */
  getPosition: () => Promise<GeoPoint | null>;
}

const MAX_CACHED_POSITION_ERROR_METRES = 100;

// Closing Android's accuracy dialog resumes the app, which reads the position and would reopen it.
const POSITION_OPTIONS = { mayShowUserSettingsDialog: false };

export const nativeLocation: LocationAdapter = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) return null;
    // A new fix can take several seconds indoors.
    const cachedPosition = await Location.getLastKnownPositionAsync({
      maxAge: MINUTE_MS,
      requiredAccuracy: MAX_CACHED_POSITION_ERROR_METRES,
    });
    const { coords } = cachedPosition ?? (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
