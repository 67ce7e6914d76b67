import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ArtworkName } from '@/constants/artwork';
import { SPACING } from '@/constants/theme';

interface FeatureCardProps {
  title: string;
  subtitle: string;
  artwork: ArtworkName;
  onPress: () => void;
}

export function FeatureCard({ title, subtitle, artwork, onPress }: FeatureCardProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Card variant="tinted">
        <AdaptiveRow illustration={<Artwork name={artwork} size={48} />}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </AdaptiveRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACING.xs },
});
