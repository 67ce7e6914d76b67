import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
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
        <Row gap="md">
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
          <Artwork name={artwork} size={48} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACING.xs },
});
