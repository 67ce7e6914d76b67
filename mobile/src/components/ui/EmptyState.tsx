import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { Artwork } from './Artwork';
import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean; requiresNetwork?: boolean };
}

export function EmptyState({ artwork, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <Artwork name={artwork} size={76} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: SPACING.xs, paddingTop: 56, paddingBottom: SPACING.xl },
  artwork: {
    marginBottom: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentContainer,
  },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
}));
