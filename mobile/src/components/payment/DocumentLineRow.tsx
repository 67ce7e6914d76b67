import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { DocumentLine } from '@/utils/printedDocuments';

/** A line of a bill. The value drops below the label when the two do not fit side by side. */
export function DocumentLineRow({ label, detail, value, isTotal }: DocumentLine): ReactElement {
  const styles = useStyles();
  const variant = isTotal ? 'bodyStrong' : 'body';
  return (
    <Row accessible isWrapping style={[styles.line, isTotal && styles.total]}>
      <Column style={styles.shrinkable}>
        <Text variant={variant}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant={variant} style={styles.shrinkable}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 6,
  },
  shrinkable: { flexShrink: 1 },
  total: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
