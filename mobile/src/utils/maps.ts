import { Linking, Platform } from 'react-native';

import type { GeoPoint } from '@/api/generated';

export interface MapArea {
  center: GeoPoint;
  radiusKm: number;
}

export const BANGKOK_CENTER: GeoPoint = { lat: 13.7462, lng: 100.5347 };
export const KM_PER_DEGREE = 111.2;

// About 10 m.
const COORDINATE_DECIMAL_COUNT = 4;

export function formatCoordinates({ lat, lng }: GeoPoint): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

export function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export async function openInMapsApp({ lat, lng }: GeoPoint, label: string): Promise<void> {
  const coordinates = `${lat},${lng}`;
  // Parentheses delimit the label in a geo URI, and encodeURIComponent does not escape them.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  await Linking.openURL(
    Platform.OS === 'android'
      ? `geo:${coordinates}?q=${coordinates}(${encodedLabel})`
      : `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`,
  );
}
