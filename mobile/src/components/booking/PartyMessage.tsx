import type { ReactElement } from 'react';

import type { TextTranslation } from '@/api/generated';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface PartyMessageProps {
  label: string;
  text: string;
  translation: TextTranslation;
}

/** What a party wrote with a request, cancellation or decline. Renders nothing without text. */
export function PartyMessage({ label, text, translation }: PartyMessageProps): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Column style={styles.bubble}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <TranslatedText text={text} translation={translation} selectable />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));
