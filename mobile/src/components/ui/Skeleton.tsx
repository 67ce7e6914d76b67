import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';

import { Column, Row } from './Stack';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;

/** Wraps the blocks of a loading state: it adds the gutter and the pulse, and says "Loading". */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    const shouldReverse = true;
    opacity.set(withRepeat(fade, INFINITE_REPEAT_COUNT, shouldReverse));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      testID="skeleton"
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 13,
  borderRadius = RADIUS.pill,
}: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

/** Rows of a round avatar and two lines. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={48} height={48} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="75%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexShrink: 1,
    gap: SPACING.md,
    overflow: 'hidden',
    paddingHorizontal: SPACING.gutter,
  },
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
