import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { createThemedStyles } from '@/hooks/ui/useTheme';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<TextStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <Badge allowFontScaling={false} style={[styles.badge, style]}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'auto',
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: 11,
    lineHeight: 20,
    fontWeight: '700',
  },
}));
