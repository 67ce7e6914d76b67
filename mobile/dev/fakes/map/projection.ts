import type { GeoPoint } from '@/api/generated';
import { BANGKOK_CENTER, KM_PER_DEGREE } from '@/utils/maps';

/** East and south of BANGKOK_CENTER in drawing units, or an offset on the screen in points. */
export interface Vector {
  x: number;
  y: number;
}

export interface Camera {
  center: GeoPoint;
  /** Screen points per drawing unit. */
  scale: number;
}

export const UNITS_PER_KM = 100;

export const UNITS_PER_LATITUDE = KM_PER_DEGREE * UNITS_PER_KM;
export const UNITS_PER_LONGITUDE =
  UNITS_PER_LATITUDE * Math.cos((BANGKOK_CENTER.lat * Math.PI) / 180);

/** Returns the offset of `point` from the middle of the map. */
export function projectPoint(point: GeoPoint, { center, scale }: Camera): Vector {
  return {
    x: (point.lng - center.lng) * UNITS_PER_LONGITUDE * scale,
    y: (center.lat - point.lat) * UNITS_PER_LATITUDE * scale,
  };
}

export function unprojectOffset({ x, y }: Vector, { center, scale }: Camera): GeoPoint {
  return {
    lat: center.lat - y / scale / UNITS_PER_LATITUDE,
    lng: center.lng + x / scale / UNITS_PER_LONGITUDE,
  };
}
