import type { PropsWithChildren, ReactElement } from 'react';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Chevron } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ArtworkName } from '@/constants/artwork';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface ActionCardProps extends PropsWithChildren {
  artwork: ArtworkName;
  title: string;
  detail?: string;
  hint?: string;
  onPress: () => void;
}

/** `children` is an optional button, which drops below the text when the two do not fit. */
export function ActionCard({
  artwork,
  title,
  detail,
  hint,
  onPress,
  children,
}: ActionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" isWrapping style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <AdaptiveRow isFlexible leading={<Artwork name={artwork} size={40} />}>
          <Text variant="bodyStrong">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
          {hint !== undefined && (
            <Text variant="captionStrong" color="warning">
              {hint}
            </Text>
          )}
        </AdaptiveRow>
        {!children && <Chevron />}
      </Touchable>
      {children && <Column style={styles.action}>{children}</Column>}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.warningContainer },
  // Beside the text the button keeps its width; on its own line it fills the card.
  summary: {
    flexGrow: 1000,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  action: { flexGrow: 1, flexShrink: 1 },
}));
