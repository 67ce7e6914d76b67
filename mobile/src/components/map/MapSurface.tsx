import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { getAdapters } from '@/adapters/registry';
import { Artwork } from '@/components/ui/Artwork';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles, useThemeScheme } from '@/hooks/ui/useTheme';

interface MapSurfaceProps extends Omit<MapViewProps, 'colorScheme'> {
  /** What the user can do instead, in a build that has no map. */
  unavailableHint: string;
}

/** Fills its parent with the map, or with a message in a build that has none. */
export function MapSurface({ unavailableHint, ...mapProps }: MapSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorScheme = useThemeScheme();
  const { map } = getAdapters();

  if (map.isAvailable()) return <map.MapView colorScheme={colorScheme} {...mapProps} />;
  return (
    <Column gap="xs" style={[StyleSheet.absoluteFill, styles.message]}>
      <Artwork name="map" size={56} />
      <Text variant="bodyStrong" isCentered>
        {t('search.map.unavailable')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered aria-live="polite">
        {unavailableHint}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxl,
    backgroundColor: colors.surface,
  },
}));
