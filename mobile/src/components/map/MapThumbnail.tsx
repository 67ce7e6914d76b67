import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { GeoPoint } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles, useThemeScheme } from '@/hooks/ui/useTheme';

const VISIBLE_RADIUS_KM = 0.6;
const PIN_SIZE = 20;

export function MapThumbnail({ point }: { point: GeoPoint }): ReactElement {
  const styles = useStyles();
  const colorScheme = useThemeScheme();
  const { map } = getAdapters();
  const viewport = { center: point, radiusKm: VISIBLE_RADIUS_KM };
  return (
    <View aria-hidden style={styles.frame}>
      {map.isAvailable() && <map.MapView isStatic viewport={viewport} colorScheme={colorScheme} />}
      <View style={styles.pin}>
        <Icon name="location" size={PIN_SIZE} color="accentText" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 72,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  pin: { transform: [{ translateY: -PIN_SIZE / 2 }] },
}));
