import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import { SPACING } from '@/constants/theme';

interface DocumentPlaceholderProps {
  artwork: ArtworkName;
  hint: string;
}

export function DocumentPlaceholder({ artwork, hint }: DocumentPlaceholderProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Artwork name={artwork} size={52} />
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, borderStyle: 'dashed' },
});
