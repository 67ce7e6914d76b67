import type { GeoPoint } from '@/api/generated';
import { isSamePoint } from '@/utils/maps';

import { createAccountStore } from './accountStorage';

interface SearchArea {
  /** The last known one, so that a search need not wait for a new fix. */
  devicePosition: GeoPoint | null;
  /** The pin that the user chose. It takes precedence over `devicePosition`. */
  pickedPoint: GeoPoint | null;
}

// About 100 m. Smaller changes are GPS noise, and would restart the search.
const MIN_MOVEMENT_DEGREES = 0.001;

export const useSearchAreaStore = createAccountStore<SearchArea>('searchArea', {
  devicePosition: null,
  pickedPoint: null,
});

function selectOrigin({ pickedPoint, devicePosition }: SearchArea): GeoPoint | null {
  return pickedPoint ?? devicePosition;
}

/** Returns the point from which distances to teachers are measured. */
export function useSearchOrigin(): GeoPoint | null {
  return useSearchAreaStore(selectOrigin);
}

export function getSearchOrigin(): GeoPoint | null {
  return selectOrigin(useSearchAreaStore.getState());
}

export function useHasPickedPoint(): boolean {
  return useSearchAreaStore(({ pickedPoint }) => pickedPoint !== null);
}

/** A pin that was not moved from the device's position keeps following the device. */
export function setPickedPoint(point: GeoPoint): void {
  useSearchAreaStore.setState(({ devicePosition }) => ({
    pickedPoint: devicePosition && isSamePoint(point, devicePosition) ? null : point,
  }));
}

export function followDevicePosition(devicePosition: GeoPoint): void {
  useSearchAreaStore.setState({ devicePosition, pickedPoint: null });
}

function hasMoved(previous: GeoPoint | null, next: GeoPoint | null): boolean {
  if (!previous || !next) return previous !== next;
  return Math.hypot(next.lat - previous.lat, next.lng - previous.lng) >= MIN_MOVEMENT_DEGREES;
}

export function updateDevicePosition(devicePosition: GeoPoint | null): void {
  if (hasMoved(useSearchAreaStore.getState().devicePosition, devicePosition)) {
    useSearchAreaStore.setState({ devicePosition });
  }
}
