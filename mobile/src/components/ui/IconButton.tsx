import type { ReactElement } from 'react';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: 'plain' | 'outlined' | 'filled' | 'accent';
  color?: ColorName;
  badgeCount?: number;
}

/** Paper's clips a badge, and its hit slop takes the taps of an adjacent button. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'text',
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 21}
        color={variant === 'accent' ? 'onAccent' : color}
      />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.background },
  accent: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -4, end: -4 },
}));
