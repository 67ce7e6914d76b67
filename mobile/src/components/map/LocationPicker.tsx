import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { GeoPoint } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePositionRequest } from '@/hooks/search/useDevicePosition';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { MapArea } from '@/utils/maps';

import { PinMap } from './PinMap';

interface LocationPickerProps {
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
  /** Receives the result of "Use my location". The default is `onChange`. */
  onLocate?: (position: GeoPoint) => void;
  /** Drawn as a circle, which also sets the zoom. */
  area?: MapArea;
}

/** The user moves the map under a fixed pin, taps a point, or takes the phone's position. */
export function LocationPicker({
  value,
  onChange,
  onLocate,
  area,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPositionKnown, setIsPositionKnown] = useState(value !== null);
  const { requestPosition, isLocating } = usePositionRequest((position) => {
    setIsPositionKnown(true);
    (onLocate ?? onChange)(position);
  });
  const isNarrow = useIsWindowNarrow();
  const hasMap = getAdapters().map.isAvailable();

  return (
    <View style={styles.frame}>
      <PinMap value={value} area={area} isPositionKnown={isPositionKnown} onChange={onChange} />
      {hasMap && !value && (
        <View style={styles.hint}>
          <Text variant="captionStrong" color="onDark">
            {t('search.map.pinHint')}
          </Text>
        </View>
      )}
      {isNarrow ? (
        <IconButton
          variant="outlined"
          icon="navigate"
          label={t('search.location.useCurrent')}
          disabled={isLocating}
          onPress={requestPosition}
          style={styles.locateButton}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="navigate"
          label={t('search.location.useCurrent')}
          isLoading={isLocating}
          onPress={requestPosition}
          style={styles.locateButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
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
