import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface CallAvatarProps {
  user: UserSummary;
  isPulsing: boolean;
}

const WINDOW_HEIGHT_RATIO = 0.16;
const PULSE_SCALE = 1.12;
const PULSE_DURATION_MS = 900;

export function CallAvatar({ user, isPulsing }: CallAvatarProps): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  // Large text takes the avatar's space, so that the self view covers none of it.
  const size = Math.round((height * WINDOW_HEIGHT_RATIO) / fontScale);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isPulsing) return;
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
    return () => scale.set(withTiming(1));
  }, [isPulsing, scale]);

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View style={[styles.ring, styles.outerRing]} />
        <View style={[styles.ring, styles.innerRing]} />
      </Animated.View>
      <Avatar user={user} size={size} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { marginBottom: SPACING.lg, padding: SPACING.xxl },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  outerRing: { inset: 0, opacity: 0.07 },
  innerRing: { inset: 18, opacity: 0.15 },
}));
