import * as Location from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location');

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 13.7, longitude: 100.5 },
  });
});

it('takes a new fix when none is cached', async () => {
  expect(await nativeLocation.getPosition()).toEqual({ lat: 13.7, lng: 100.5 });
});

it("does not open Android's accuracy dialog", async () => {
  await nativeLocation.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    mayShowUserSettingsDialog: false,
  });
});

it('prefers a recent cached position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 18.8, longitude: 99 },
  });

  expect(await nativeLocation.getPosition()).toEqual({ lat: 18.8, lng: 99 });
});

it('has no position while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocation.getPosition()).toBeNull();
});

it('returns the answer to the foreground permission prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await nativeLocation.requestPermission()).toBe('denied');
});
