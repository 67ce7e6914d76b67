import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status label. Paper's `Badge` and `Chip` truncate theirs to one line. */
export function Badge({ label, tone, icon, style }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    // The outer row keeps the pill at its label's width inside a column.
    <Row style={[styles.shrinkable, style]}>
      <Row
        gap="xs"
        style={[styles.pill, styles.shrinkable, { backgroundColor: colors[background] }]}
      >
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="label" color={foreground} style={styles.shrinkable}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: RADIUS.md },
  shrinkable: { flexShrink: 1 },
});
