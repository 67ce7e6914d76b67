import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'tinted' | 'totals';
}

/** One flat view. Paper's nests animated shadow layers, which would slow a list of cards. */
export function Card({ variant = 'outlined', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  tinted: { backgroundColor: colors.accentContainer },
  totals: {
    backgroundColor: colors.totalsCard,
    borderRadius: RADIUS.sheet,
    padding: SPACING.gutter,
  },
}));
