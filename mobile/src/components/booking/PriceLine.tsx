import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface PriceLineProps {
  label: string;
  amountSatang: number | null;
  /** The result of the lines above it. */
  isTotal?: boolean;
}

/** Renders nothing for an amount that is zero or does not apply. */
export function PriceLine({ label, amountSatang, isTotal }: PriceLineProps): ReactElement | null {
  const { formatBaht } = useFormatters();
  const styles = useStyles();
  const variant = isTotal ? 'bodyStrong' : 'body';
  if (!amountSatang) return null;
  return (
    <Row accessible gap="md" style={[styles.line, isTotal && styles.total]}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatBaht(amountSatang)}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
  total: {
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flex: 1 },
}));
