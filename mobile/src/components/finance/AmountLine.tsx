import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface AmountLineProps {
  label: string;
  amountSatang: number;
}

export function AmountLine({ label, amountSatang }: AmountLineProps): ReactElement {
  const { formatExactBaht } = useFormatters();
  return (
    <Row accessible isWrapping style={styles.line}>
      <Text color="textSecondary">{label}</Text>
      <Text>{formatExactBaht(amountSatang)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', columnGap: SPACING.md, paddingVertical: SPACING.sm },
});
