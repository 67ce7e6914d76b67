import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '@/adapters/map';
import { Touchable } from '@/components/ui/Touchable';

import type { Vector } from './projection';

interface DrawnMarkerProps {
  marker: MapMarker;
  /** From the middle of the parent, which must centre its children. */
  offset: Vector;
}

export function DrawnMarker({ marker, offset }: DrawnMarkerProps): ReactElement {
  const { label, content, onPress } = marker;
  const style = [
    styles.marker,
    { transform: [{ translateX: offset.x }, { translateY: offset.y }] },
  ];
  return onPress ? (
    <Touchable testID="map-marker" aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="img" aria-label={label} style={[style, styles.passive]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});
