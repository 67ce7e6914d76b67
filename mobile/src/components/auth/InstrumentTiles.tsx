import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Row } from '@/components/ui/Stack';
import type { ArtworkName } from '@/constants/artwork';
import { RADIUS, TINTS } from '@/constants/theme';

const TILES: { artwork: ArtworkName; tint: string; alignSelf: 'flex-start' | 'flex-end' }[] = [
  { artwork: 'guitar', tint: TINTS.peach, alignSelf: 'flex-start' },
  { artwork: 'piano', tint: TINTS.mint, alignSelf: 'flex-end' },
  { artwork: 'microphone', tint: TINTS.lavender, alignSelf: 'flex-start' },
  { artwork: 'violin', tint: TINTS.lemon, alignSelf: 'flex-end' },
];

// A share of the window, so that a short phone keeps the form in view.
const WINDOW_HEIGHT_RATIO = 0.16;
const ARTWORK_HEIGHT_RATIO = 0.42;

export function InstrumentTiles(): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  return (
    <Row gap="sm" style={{ height }}>
      {TILES.map(({ artwork, tint, alignSelf }) => (
        <View key={artwork} style={[styles.tile, { backgroundColor: tint, alignSelf }]}>
          <Artwork name={artwork} size={height * ARTWORK_HEIGHT_RATIO} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    height: '80%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
