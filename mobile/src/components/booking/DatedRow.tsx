import type { ReactElement, ReactNode } from 'react';

import { Chevron } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface DatedRowProps {
  date: string;
  onPress: () => void;
  children: ReactNode;
}

/** A row of a lesson list, which starts with a tile of the month and the day. */
export function DatedRow({ date, onPress, children }: DatedRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column style={styles.date}>
        <Text variant="tab" color="textSecondary">
          {formatDate(date, 'month')}
        </Text>
        <Text variant="heading" style={styles.day}>
          {formatDate(date, 'day')}
        </Text>
      </Column>
      {children}
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  date: {
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  day: { marginTop: -SPACING.xs },
}));
