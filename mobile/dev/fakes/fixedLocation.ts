import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocationAdapter, LocationPermission } from '@/adapters/location';

/** Storing "denied" under this key (`localStorage` in a browser) refuses the permission. */
const PERMISSION_KEY = 'locationPermission';

async function getPermission(): Promise<LocationPermission> {
  return (await AsyncStorage.getItem(PERMISSION_KEY)) === 'denied' ? 'denied' : 'granted';
}

/** Reports a position among the seeded teachers, wherever the developer is. */
export const fixedLocation: LocationAdapter = {
  getPermission,
  requestPermission: getPermission,
  getPosition: async () => ({ lat: 13.7563, lng: 100.535 }),
};
