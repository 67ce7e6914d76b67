import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ARTWORK, type ArtworkName } from '@/constants/artwork';

interface ArtworkProps {
  name: ArtworkName;
  size: number;
}

export function Artwork({ name, size }: ArtworkProps): ReactElement {
  return (
    <View aria-hidden>
      <Image source={ARTWORK[name]} style={{ width: size, height: size }} />
    </View>
  );
}
