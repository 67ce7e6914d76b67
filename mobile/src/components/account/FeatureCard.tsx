import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { ArtworkName } from '@/constants/artwork';
import { SPACING } from '@/constants/theme';

import { SummaryCard } from './SummaryCard';

interface FeatureCardProps {
  title: string;
  subtitle: string;
  artwork: ArtworkName;
  onPress: () => void;
}

export function FeatureCard({ title, subtitle, artwork, onPress }: FeatureCardProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <SummaryCard title={title} message={subtitle} artwork={artwork} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACING.xs },
});
