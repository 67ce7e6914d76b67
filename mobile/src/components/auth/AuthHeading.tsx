import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface AuthHeadingProps {
  artwork: ArtworkName;
  title: string;
  message: string;
}

export function AuthHeading({ artwork, title, message }: AuthHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.container}>
      <View style={styles.tile}>
        <Artwork name={artwork} size={40} />
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  tile: {
    alignSelf: 'flex-start',
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accentContainer,
  },
}));
