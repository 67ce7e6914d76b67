import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { MapAdapter, MapViewProps } from '@/adapters/map';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { isSamePoint } from '@/utils/maps';

import { BangkokDrawing } from './BangkokDrawing';
import { DrawnMarker } from './DrawnMarker';
import {
  projectPoint,
  UNITS_PER_KM,
  UNITS_PER_LATITUDE,
  UNITS_PER_LONGITUDE,
  unprojectOffset,
} from './projection';

const MIN_RADIUS_KM = 0.3;
const MAX_RADIUS_KM = 60;
const MIN_UNCOVERED_HEIGHT = 44;
const ZOOM_STEP = 1.6;

function DrawnMapView({
  viewport,
  resetCount,
  colorScheme,
  markers = [],
  circle,
  bottomInset = 0,
  isStatic,
  onCenterChange,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [center, setCenter] = useState(viewport.center);
  const [radiusKm, setRadiusKm] = useState(viewport.radiusKm);
  const [appliedViewport, setAppliedViewport] = useState({ ...viewport, resetCount });

  const needsZoom =
    viewport.radiusKm !== appliedViewport.radiusKm || resetCount !== appliedViewport.resetCount;
  if (needsZoom || !isSamePoint(viewport.center, appliedViewport.center)) {
    setAppliedViewport({ ...viewport, resetCount });
    setCenter(viewport.center);
    if (needsZoom) setRadiusKm(viewport.radiusKm);
  }

  const uncoveredHeight = Math.max(height - bottomInset, MIN_UNCOVERED_HEIGHT);
  const scale = Math.min(width, uncoveredHeight) / (2 * radiusKm * UNITS_PER_KM);
  const camera = {
    center: unprojectOffset({ x: 0, y: bottomInset / 2 }, { center, scale }),
    scale,
  };
  const visibleMarkers = markers
    .map((marker) => ({ marker, offset: projectPoint(marker.point, camera) }))
    .filter(({ offset }) => Math.abs(offset.x) < width / 2 && Math.abs(offset.y) < height / 2);

  useEffect(() => {
    if (scale === 0) return;
    onRegionChange?.({
      center,
      latSpan: uncoveredHeight / scale / UNITS_PER_LATITUDE,
      lngSpan: width / scale / UNITS_PER_LONGITUDE,
    });
  }, [center, width, uncoveredHeight, scale, onRegionChange]);

  function zoomMap(factor: number): void {
    setRadiusKm((previous) => clamp(previous / factor, MIN_RADIUS_KM, MAX_RADIUS_KM));
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setCenter((previous) =>
        unprojectOffset({ x: -changeX, y: -changeY }, { center: previous, scale }),
      ),
    )
    .onEnd(() => onCenterChange?.(center));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomMap(scaleChange));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onPress?.(unprojectOffset({ x: x - width / 2, y: y - height / 2 }, camera)),
    );

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {scale > 0 && (
        <GestureDetector
          gesture={Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture)}
        >
          <View testID="map" aria-hidden style={StyleSheet.absoluteFill}>
            <BangkokDrawing
              camera={camera}
              width={width}
              height={height}
              colorScheme={colorScheme}
              circle={circle}
              hasLabels={!isStatic}
            />
          </View>
        </GestureDetector>
      )}
      {visibleMarkers.map(({ marker, offset }) => (
        <DrawnMarker key={marker.id} marker={marker} offset={offset} />
      ))}
      {!isStatic && (
        <Column style={styles.zoomButtons}>
          <IconButton icon="add" label="Zoom in" isRepeatable onPress={() => zoomMap(ZOOM_STEP)} />
          <IconButton
            icon="remove"
            label="Zoom out"
            isRepeatable
            onPress={() => zoomMap(1 / ZOOM_STEP)}
          />
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  zoomButtons: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    zIndex: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));

/** A stylised Bangkok in real coordinates, which needs no native module, key or tile service. */
export const drawnMap: MapAdapter = { isAvailable: () => true, MapView: DrawnMapView };
