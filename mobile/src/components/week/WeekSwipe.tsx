import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirection } from '@/hooks/ui/useDirection';

interface WeekSwipeProps extends PropsWithChildren {
  onMove: (weekCount: number) => void;
}

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;

/** Follows a horizontal drag, and then slides the neighbouring week in. */
export function WeekSwipe({ onMove, children }: WeekSwipeProps): ReactElement {
  const { width } = useWindowDimensions();
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        const sign = Math.sign(translationX);
        scheduleOnRN(onMove, sign * forwardSign);
        offset.set(-sign * width);
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.page, slideStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
