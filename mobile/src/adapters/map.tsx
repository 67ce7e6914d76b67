import Constants from 'expo-constants';
import { type ComponentType, type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PlatformMapView, { Circle, type LatLng, Marker, type Region } from 'react-native-maps';

import type { GeoPoint } from '@/api/generated';
import { COLORS, type ColorScheme } from '@/constants/theme';
import { isSamePoint, KM_PER_DEGREE, type MapArea, type MapRegion } from '@/utils/maps';

export interface MapMarker {
  id: string;
  point: GeoPoint;
  /** What a screen reader says. */
  label: string;
  /** Drawn centred on `point`. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  /** A new centre pans the map and keeps the user's zoom. A new radius also zooms it. */
  viewport: MapArea;
  /** A new value returns to `viewport`, wherever the user has moved the map. */
  resetCount?: number;
  colorScheme: ColorScheme;
  markers?: MapMarker[];
  circle?: MapArea;
  /** The height that other views cover. `viewport` and the map's attribution stay above it. */
  bottomInset?: number;
  /** A picture of the map, without gestures. */
  isStatic?: boolean;
  /** Called after the user has moved the map, never after a change of `viewport`. */
  onCenterChange?: (center: GeoPoint) => void;
  /** Receives what is in view above `bottomInset`, after any movement. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (point: GeoPoint) => void;
}

export interface MapAdapter {
  isAvailable: () => boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

const METRES_PER_KM = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: longitude };
}

function convertToRegion({ center, radiusKm }: MapArea): Region {
  const spanDegrees = (2 * radiusKm) / KM_PER_DEGREE;
  return { ...convertToLatLng(center), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

function NativeMapView({
  viewport,
  resetCount,
  colorScheme,
  markers = [],
  circle,
  bottomInset = 0,
  isStatic = false,
  onCenterChange,
  onRegionChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<PlatformMapView>(null);
  const shownViewportRef = useRef(viewport);
  const shownResetCountRef = useRef(resetCount);
  // Apple Maps does not report whether a gesture caused a region change.
  const wasTouchedRef = useRef(false);

  useEffect(() => {
    const shownViewport = shownViewportRef.current;
    shownViewportRef.current = viewport;
    if (viewport.radiusKm !== shownViewport.radiusKm || resetCount !== shownResetCountRef.current) {
      shownResetCountRef.current = resetCount;
      wasTouchedRef.current = false;
      mapRef.current?.animateToRegion(convertToRegion(viewport));
    } else if (!isSamePoint(viewport.center, shownViewport.center)) {
      wasTouchedRef.current = false;
      mapRef.current?.animateCamera({ center: convertToLatLng(viewport.center) });
    }
  }, [viewport, resetCount]);

  function handleTouchStart(): void {
    wasTouchedRef.current = true;
  }

  function handleRegionChange(region: Region, { isGesture }: { isGesture?: boolean }): void {
    const center = convertToGeoPoint(region);
    onRegionChange?.({ center, latSpan: region.latitudeDelta, lngSpan: region.longitudeDelta });
    if (!onCenterChange || !(isGesture || wasTouchedRef.current)) return;
    shownViewportRef.current = { ...viewport, center };
    onCenterChange(center);
  }

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={handleTouchStart}>
      <PlatformMapView
        // Google Maps reads userInterfaceStyle only when the map is created.
        key={colorScheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(viewport)}
        userInterfaceStyle={colorScheme}
        mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
        liteMode={isStatic}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onRegionChangeComplete={handleRegionChange}
        onPress={({ nativeEvent }) => onPress?.(convertToGeoPoint(nativeEvent.coordinate))}
      >
        {circle && (
          <Circle
            center={convertToLatLng(circle.center)}
            radius={circle.radiusKm * METRES_PER_KM}
            strokeColor={COLORS[colorScheme].accent}
            strokeWidth={2}
            fillColor={COLORS[colorScheme].mapArea}
          />
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={convertToLatLng(marker.point)}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={marker.label}
            stopPropagation
            onPress={marker.onPress}
          >
            {marker.content}
          </Marker>
        ))}
      </PlatformMapView>
    </View>
  );
}

export const nativeMap: MapAdapter = {
  // Google Maps crashes the app if the build has no API key. iOS uses Apple Maps.
  isAvailable: () =>
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  MapView: NativeMapView,
};
