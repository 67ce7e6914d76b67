import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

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
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Row isWrapping style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="bodyStrong" color={amountColor}>
            {amount}
          </Text>
        </Row>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  titleLine: { columnGap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
}));
