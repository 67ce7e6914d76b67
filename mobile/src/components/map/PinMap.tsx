import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import type { GeoPoint } from '@/api/generated';
import { useSearchOrigin } from '@/store/searchArea';
import { BANGKOK_CENTER, formatCoordinates, isSamePoint, type MapArea } from '@/utils/maps';

import { CenterPin } from './CenterPin';
import { MapSurface } from './MapSurface';

interface PinMapProps {
  value: GeoPoint | null;
  /** Drawn as a circle, which also sets the zoom. */
  area: MapArea | undefined;
  /** Whether the pin is near enough to its target for street level. */
  isPositionKnown: boolean;
  /** Without it the map is static. */
  onChange?: (point: GeoPoint) => void;
}

const STREET_LEVEL_RADIUS_KM = 1;
const AREA_MARGIN_FACTOR = 1.2;

/** Fills its parent with a map that has a pin at its centre. */
export function PinMap({ value, area, isPositionKnown, onChange }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const searchOrigin = useSearchOrigin();
  const center = value ?? searchOrigin ?? area?.center ?? BANGKOK_CENTER;

  function calculateViewportRadiusKm(): number {
    if (!area) return STREET_LEVEL_RADIUS_KM;
    const isPinAtAreaCenter = value !== null && isSamePoint(area.center, value);
    // An address is set at street level, unless the area around the pin is what is being set.
    if ((isPositionKnown || searchOrigin) && !isPinAtAreaCenter) return STREET_LEVEL_RADIUS_KM;
    return area.radiusKm * AREA_MARGIN_FACTOR;
  }

  return (
    <>
      <MapSurface
        viewport={{ center, radiusKm: calculateViewportRadiusKm() }}
        circle={area}
        isStatic={!onChange}
        onCenterChange={onChange}
        onPress={onChange}
        unavailableHint={
          value
            ? t('search.map.pinCoordinates', { coordinates: formatCoordinates(value) })
            : t('search.map.useLocationInstead')
        }
      />
      {getAdapters().map.isAvailable() && <CenterPin isSet={value !== null} />}
    </>
  );
}
