import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface BubbleProps extends PropsWithChildren {
  isOwn: boolean;
  /** A photo or video above `children`, as wide as the bubble. */
  media?: ReactNode;
}

export function Bubble({ isOwn, media, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.received, media ? styles.withMedia : null]}
    >
      {media}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '86%', padding: 3, borderWidth: 1, borderRadius: RADIUS.lg },
  own: {
    alignSelf: 'flex-end',
    borderColor: colors.ownMessage,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: colors.ownMessage,
  },
  received: {
    alignSelf: 'flex-start',
    borderColor: colors.divider,
    borderBottomStartRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
  withMedia: { width: 236 },
  content: { gap: 3, paddingHorizontal: 10, paddingVertical: 5 },
}));
