import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { GeoPoint } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePositionRequest } from '@/hooks/useDevicePosition';
import { createThemedStyles } from '@/hooks/useTheme';
import { useSearchOrigin } from '@/store/searchArea';
import { BANGKOK_CENTER, formatCoordinates, isSamePoint, type MapArea } from '@/utils/maps';

import { CenterPin } from './CenterPin';
import { MapSurface } from './MapSurface';

interface LocationPickerProps {
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
  /** Receives the result of "Use my location". The default is `onChange`. */
  onLocate?: (position: GeoPoint) => void;
  /** Drawn as a circle, which also sets the zoom. */
  area?: MapArea;
  style?: StyleProp<ViewStyle>;
}

const STREET_LEVEL_RADIUS_KM = 1;
const AREA_MARGIN_FACTOR = 1.2;

/** The user moves the map under a fixed pin, taps a point, or takes the phone's position. */
export function LocationPicker({
  value,
  onChange,
  onLocate,
  area,
  style,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const searchOrigin = useSearchOrigin();
  const [isLocated, setIsLocated] = useState(false);
  const { requestPosition, isLocating } = usePositionRequest((position) => {
    setIsLocated(true);
    (onLocate ?? onChange)(position);
  });
  const hasMap = getAdapters().map.isAvailable();
  const center = value ?? searchOrigin ?? area?.center ?? BANGKOK_CENTER;

  function calculateViewportRadiusKm(): number {
    if (!area) return STREET_LEVEL_RADIUS_KM;
    const isPinAtAreaCenter = value !== null && isSamePoint(area.center, value);
    const isPositionKnown = isLocated || searchOrigin !== null;
    // An address is set at street level, unless the area around the pin is what is being set.
    if (isPositionKnown && !isPinAtAreaCenter) return STREET_LEVEL_RADIUS_KM;
    return area.radiusKm * AREA_MARGIN_FACTOR;
  }

  return (
    <View style={[styles.frame, style]}>
      <MapSurface
        viewport={{ center, radiusKm: calculateViewportRadiusKm() }}
        circle={area}
        onCenterChange={onChange}
        onPress={onChange}
        unavailableHint={
          value
            ? t('search.map.pinCoordinates', { coordinates: formatCoordinates(value) })
            : t('search.map.useLocationInstead')
        }
      />
      {hasMap && <CenterPin isSet={value !== null} />}
      {hasMap && !value && (
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onDark">
            {t('search.map.pinHint')}
          </Text>
        </View>
      )}
      <Button
        variant="secondary"
        isCompact
        icon="navigate"
        label={t('search.location.useCurrent')}
        isLoading={isLocating}
        onPress={requestPosition}
        style={styles.locateButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 260,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  hint: {
    position: 'absolute',
    top: SPACING.md,
    start: SPACING.md,
    maxWidth: '72%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.darkOverlay,
  },
  locateButton: {
    position: 'absolute',
    bottom: SPACING.md,
    end: SPACING.md,
    backgroundColor: colors.background,
  },
}));
