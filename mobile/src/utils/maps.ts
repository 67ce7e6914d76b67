import { Linking, Platform } from 'react-native';

import type { GeoPoint } from '@/api/generated';

export interface MapArea {
  center: GeoPoint;
  radiusKm: number;
}

/** The part of a map that is in view, with its height and width in degrees. */
export interface MapRegion {
  center: GeoPoint;
  latSpan: number;
  lngSpan: number;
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

export function isInRegion(
  { lat, lng }: GeoPoint,
  { center, latSpan, lngSpan }: MapRegion,
): boolean {
  return Math.abs(lat - center.lat) <= latSpan / 2 && Math.abs(lng - center.lng) <= lngSpan / 2;
}

/** Returns the smallest square viewport that holds `points`. */
export function calculateBoundingArea(points: GeoPoint[]): MapArea {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    radiusKm: (Math.max(north - south, east - west) / 2) * KM_PER_DEGREE,
  };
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
