import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';

interface DocumentPlaceholderProps {
  artwork: ArtworkName;
  hint: string;
}

export function DocumentPlaceholder({ artwork, hint }: DocumentPlaceholderProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AdaptiveRow leading={<Artwork name={artwork} size={52} />}>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed' },
});
