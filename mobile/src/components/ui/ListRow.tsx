import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { AdaptiveRow } from './AdaptiveRow';
import { Chevron, Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Decorative, like the chevron: large text takes its space. */
  icon?: IconName;
  /** An avatar or artwork, instead of `icon`. */
  leading?: ReactNode;
  /** The current value of the setting that the row opens. */
  value?: string;
  /** A badge or control. Like `value`, it drops below the title at large text sizes. */
  trailing?: ReactNode;
  /** An icon that stays at the end of the row at every text size. */
  indicator?: ReactNode;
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
  indicator,
  onPress,
  isDestructive,
  hasChevron = !isDestructive,
  requiresNetwork,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'error' : 'text';
  const isNarrow = useIsWindowNarrow();
  const content = (
    <>
      <AdaptiveRow
        isFlexible
        style={isNarrow && styles.padded}
        leading={icon && !isNarrow ? <Icon name={icon} color={color} /> : leading}
        trailing={
          <>
            {value ? (
              <Text color="textSecondary" style={!isNarrow && styles.inlineValue}>
                {value}
              </Text>
            ) : null}
            {trailing}
          </>
        }
      >
        <Column style={styles.padded}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </AdaptiveRow>
      {indicator}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} requiresNetwork={requiresNetwork} style={styles.row}>
      {content}
      {hasChevron && !isNarrow && <Chevron />}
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
  padded: { paddingVertical: SPACING.xs },
  inlineValue: { maxWidth: '45%' },
}));
