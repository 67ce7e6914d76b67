import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TranslationState } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';

interface TranslationBadgeProps {
  state: TranslationState;
  isOriginalShown: boolean;
  onToggle: () => void;
}

/** The state of a message's or note's translation, and the switch to the original. */
export function TranslationBadge({
  state,
  isOriginalShown,
  onToggle,
}: TranslationBadgeProps): ReactElement | null {
  const { t } = useTranslation();

  switch (state) {
    case 'pending':
      return <Badge tone="accent" icon="language" label={t('chat.translation.pending')} />;
    case 'unavailable':
      return <Badge tone="warning" icon="language" label={t('chat.translation.unavailable')} />;
    case 'translated':
      return (
        <Row isWrapping style={styles.row}>
          {!isOriginalShown && (
            <Badge tone="accent" icon="language" label={t('chat.translation.translated')} />
          )}
          <Touchable onPress={onToggle} style={styles.toggle}>
            <Text variant="captionStrong" color="accentText">
              {isOriginalShown
                ? t('chat.translation.showTranslation')
                : t('chat.translation.showOriginal')}
            </Text>
          </Touchable>
        </Row>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, columnGap: SPACING.sm, rowGap: SPACING.xs },
  // A full-size touch target that takes only one line of the layout.
  toggle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: (TYPOGRAPHY.body.lineHeight - MIN_TOUCH_SIZE) / 2,
  },
});
