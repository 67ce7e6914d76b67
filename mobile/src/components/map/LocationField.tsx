import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { getAdapters } from '@/adapters/registry';
import type { GeoPoint } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePositionRequest } from '@/hooks/search/useDevicePosition';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { MapArea } from '@/utils/maps';

import { LocationDialog } from './LocationDialog';
import { PinMap } from './PinMap';

interface LocationFieldProps {
  value: GeoPoint | null;
  /** Returns the circle to draw while the pin is at `point`. */
  getArea: (point: GeoPoint | null) => MapArea | undefined;
  onChange: (point: GeoPoint) => void;
}

/** A static map that opens a picker, so that scrolling the form cannot move the pin. */
export function LocationField({ value, getArea, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { requestPosition, isLocating } = usePositionRequest(onChange);
  const map = <PinMap value={value} area={getArea(value)} isPositionKnown={value !== null} />;

  function confirmPoint(point: GeoPoint): void {
    onChange(point);
    setIsPickerOpen(false);
  }

  return (
    <Column gap="sm">
      {getAdapters().map.isAvailable() ? (
        <Touchable onPress={() => setIsPickerOpen(true)} style={styles.frame}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
            {map}
          </View>
          <Row gap="xs" style={styles.label}>
            <Icon name="expand-outline" size={16} color="onDark" />
            <Text variant="captionStrong" color="onDark" style={styles.labelText}>
              {t(value ? 'search.map.movePin' : 'search.map.setPin')}
            </Text>
          </Row>
        </Touchable>
      ) : (
        <View style={styles.frame}>{map}</View>
      )}
      <Button
        variant="secondary"
        isCompact
        icon="navigate"
        label={t('search.location.useCurrent')}
        isLoading={isLocating}
        onPress={requestPosition}
      />
      {isPickerOpen && (
        <Portal>
          <LocationDialog
            initialPoint={value}
            getArea={getArea}
            onConfirm={confirmPoint}
            onClose={() => setIsPickerOpen(false)}
          />
        </Portal>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 190,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  map: { pointerEvents: 'none' },
  label: {
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.darkOverlay,
  },
  labelText: { flexShrink: 1 },
}));
