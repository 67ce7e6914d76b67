import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirection } from '@/hooks/ui/useDirection';

interface PagerProps {
  pages: ReactNode[];
  currentIndex: number;
  isSwipeEnabled: boolean;
  onIndexChange: (index: number) => void;
}

const SWIPE_ACTIVATION_DISTANCE = 16;
// A swipe counts as far as its speed would carry it in this time.
const SWIPE_PROJECTION_SECONDS = 0.3;

/** Full-width pages, of which only the current one and its neighbours are mounted. */
export function Pager({
  pages,
  currentIndex,
  isSwipeEnabled,
  onIndexChange,
}: PagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const translationPerPage = useDirection() === 'rtl' ? width : -width;
  const lastIndex = pages.length - 1;
  /** In pages. */
  const position = useSharedValue(currentIndex);
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * translationPerPage }],
  }));

  useEffect(() => position.set(withTiming(currentIndex)), [position, currentIndex]);

  const swipeGesture = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(clamp(currentIndex + translationX / translationPerPage, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      const indexChange = clamp(Math.round(distance / translationPerPage), -1, 1);
      const nextIndex = clamp(currentIndex + indexChange, 0, lastIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.track, { width: width * pages.length }, trackStyle]}>
          {pages.map((page, index) => (
            <View key={index} aria-hidden={index !== currentIndex} style={{ width }}>
              {Math.abs(index - currentIndex) <= 1 && page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, flexDirection: 'row' },
});
