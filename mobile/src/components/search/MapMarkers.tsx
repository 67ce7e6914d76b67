import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface PriceMarkerProps {
  price: string;
  teacherCount: number;
  isSelected: boolean;
}

export function PriceMarker({ price, teacherCount, isSelected }: PriceMarkerProps): ReactElement {
  const styles = useStyles();
  const isShared = teacherCount > 1;
  return (
    // Android sizes a marker by its first native child, which must therefore not be flattened.
    <View collapsable={false} style={styles.touchArea}>
      <Row
        gap="xs"
        style={[styles.pill, isShared && styles.sharedPill, isSelected && styles.selectedPill]}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'background' : 'text'}
          style={styles.price}
        >
          {price}
        </Text>
        {isShared && <CountBadge count={teacherCount} />}
      </Row>
    </View>
  );
}

export function OriginMarker(): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  sharedPill: { paddingEnd: SPACING.xs },
  selectedPill: { borderColor: colors.text, backgroundColor: colors.text },
  price: { fontWeight: '700' },
  halo: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.mapPositionHalo },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onDark,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mapPosition,
  },
}));
