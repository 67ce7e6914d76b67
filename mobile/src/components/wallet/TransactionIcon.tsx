import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export function TransactionIcon({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={name} size={20} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { padding: SPACING.md, borderRadius: RADIUS.pill },
});
