import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomViewProps extends PropsWithChildren {
  /** Of the content, which is fitted inside the view. */
  aspectRatio: number;
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

export const MIN_ZOOM = 1;
const TOGGLED_ZOOM = 2.5;
const MAX_ZOOM = 8;
const TYPICAL_VIEW_ASPECT_RATIO = 0.56;

/** A long screenshot zooms further than a photo, so that it fills the width of the view. */
export function toggleZoom(zoom: number, aspectRatio: number): number {
  if (zoom > MIN_ZOOM) return MIN_ZOOM;
  return clamp(TYPICAL_VIEW_ASPECT_RATIO / aspectRatio, TOGGLED_ZOOM, MAX_ZOOM);
}

/** Zooms by pinch and double tap, and pans while zoomed. */
export function ZoomView({
  aspectRatio,
  zoom,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const contentWidth = Math.min(width, height * aspectRatio);
  const toggledZoom = toggleZoom(zoom, aspectRatio);
  const scale = useSharedValue(zoom);
  const requestedOffset = useSharedValue({ x: 0, y: 0 });

  // Panning stops where an edge of the content meets the edge of the view.
  const offset = useDerivedValue(() => {
    const maxX = Math.max(0, contentWidth * scale.get() - width) / 2;
    const maxY = Math.max(0, (contentWidth / aspectRatio) * scale.get() - height) / 2;
    const { x, y } = requestedOffset.get();
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  /** Sets the offset at which the content under the focal point stays there at `nextScale`. */
  function anchorFocalPoint(focalX: number, focalY: number, nextScale: number): void {
    'worklet';
    const growth = nextScale / scale.get() - 1;
    const { x, y } = offset.get();
    requestedOffset.set({
      x: x - (focalX - width / 2 - x) * growth,
      y: y - (focalY - height / 2 - y) * growth,
    });
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, MIN_ZOOM, MAX_ZOOM);
      anchorFocalPoint(focalX, focalY, nextScale);
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get()));

  const panGesture = Gesture.Pan()
    .enabled(zoom > MIN_ZOOM)
    .maxPointers(1)
    .onStart(() => requestedOffset.set(offset.get()))
    .onChange(({ changeX, changeY }) => {
      const { x, y } = requestedOffset.get();
      requestedOffset.set({ x: x + changeX, y: y + changeY });
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      anchorFocalPoint(x, y, toggledZoom);
      scheduleOnRN(onZoomChange, toggledZoom);
    });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinchGesture, Gesture.Race(panGesture, doubleTapGesture))}
    >
      <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
