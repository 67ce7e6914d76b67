import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING } from '@/constants/theme';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface AmountRowProps extends PropsWithChildren {
  title: string;
  amount: string;
  amountColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A list row whose amount moves below its title, whole, when the two do not fit on one line. */
export function AmountRow({
  title,
  amount,
  amountColor,
  leading,
  trailing,
  children,
}: AmountRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  return (
    <Row gap="md" style={styles.row}>
      <AdaptiveRow isFlexible leading={leading}>
        <Row isWrapping style={styles.titleLine}>
          <Text variant="bodyStrong" style={isNarrow ? styles.fullWidthTitle : styles.title}>
            {title}
          </Text>
          <Text variant="bodyStrong" color={amountColor}>
            {amount}
          </Text>
          {trailing}
        </Row>
        {children}
      </AdaptiveRow>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  titleLine: { columnGap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
  fullWidthTitle: { flexBasis: '100%' },
}));
