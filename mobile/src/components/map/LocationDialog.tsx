import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { GeoPoint } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useRouteChange } from '@/hooks/ui/useRouteChange';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { registerOpenModal } from '@/store/modals';
import type { MapArea } from '@/utils/maps';

import { LocationPicker } from './LocationPicker';

interface LocationDialogProps {
  initialPoint: GeoPoint | null;
  getArea: (point: GeoPoint | null) => MapArea | undefined;
  onConfirm: (point: GeoPoint) => void;
  onClose: () => void;
}

/** A full-screen map, to be rendered in a `Portal`. Closing it discards the moved pin. */
export function LocationDialog({
  initialPoint,
  getArea,
  onConfirm,
  onClose,
}: LocationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [point, setPoint] = useState(initialPoint);
  const title = t('search.map.pickerTitle');

  useBackButton(onClose);
  useRouteChange(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerOpenModal();
  }, []);

  return (
    <SafeAreaView
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.dialog]}
    >
      <Row style={styles.header}>
        <IconButton icon="close" label={t('common.actions.cancel')} onPress={onClose} />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <LocationPicker value={point} area={getArea(point)} onChange={setPoint} />
      <Footer>
        <Button
          label={t('search.map.confirmPin')}
          disabled={point === null}
          onPress={() => point && onConfirm(point)}
        />
      </Footer>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: { backgroundColor: colors.background },
  header: { minHeight: 56, paddingStart: SPACING.sm, paddingEnd: SPACING.gutter },
}));
