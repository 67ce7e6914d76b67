import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Chevron, Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar or artwork, instead of `icon`. */
  leading?: ReactNode;
  /** The current value of the setting that the row opens. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  requiresNetwork?: boolean;
}

/** Paper's `List.Item` is always a pressable, so a row without `onPress` would read as disabled. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive,
  hasChevron = !isDestructive,
  requiresNetwork,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'error' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Column isFlexible style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} requiresNetwork={requiresNetwork} style={styles.row}>
      {content}
      {hasChevron && <Chevron />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { paddingVertical: SPACING.xs },
  value: { maxWidth: '45%' },
}));
