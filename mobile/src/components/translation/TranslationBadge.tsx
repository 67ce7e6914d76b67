import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { type TranslatedTexts, useRetryTranslationsMutation } from '@/hooks/ui/useTranslatedTexts';

interface TranslationBadgeProps {
  texts: TranslatedTexts;
  style?: StyleProp<ViewStyle>;
}

// Several texts show the first of these states that one of them has.
const STATE_PRECEDENCE = ['pending', 'unavailable', 'translated'] as const;

/** A text button in the line of a badge. */
export function BadgeAction({ label, ...props }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable style={styles.action} {...props}>
      <Text variant="captionStrong" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

function FailureBadge({ retryableIds }: { retryableIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const retryMutation = useRetryTranslationsMutation();

  if (retryMutation.isPending) {
    return <Badge tone="accent" icon="language" label={t('chat.translation.pending')} />;
  }
  return (
    <>
      <Badge tone="warning" icon="language" label={t('chat.translation.unavailable')} />
      {retryableIds.length > 0 && (
        <BadgeAction
          requiresNetwork
          label={t('common.actions.retry')}
          onPress={() => retryMutation.mutate(retryableIds)}
        />
      )}
    </>
  );
}

/** The state of the translation of `texts`, with Retry and the switch to the originals. */
export function TranslationBadge({ texts, style }: TranslationBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { translations, isOriginalShown, toggleOriginal } = texts;
  const states = translations.map((translation) => translation.state);
  const shownState = STATE_PRECEDENCE.find((state) => states.includes(state));
  if (!shownState) return null;

  const retryableIds = translations.flatMap(({ id, state }) =>
    id && state === 'unavailable' ? [id] : [],
  );
  return (
    <Row isWrapping style={[styles.row, style]}>
      {shownState === 'unavailable' && <FailureBadge retryableIds={retryableIds} />}
      {shownState !== 'unavailable' && !isOriginalShown && (
        <Badge tone="accent" icon="language" label={t(`chat.translation.${shownState}`)} />
      )}
      {states.includes('translated') && (
        <BadgeAction
          label={
            isOriginalShown
              ? t('chat.translation.showTranslation')
              : t('chat.translation.showOriginal')
          }
          onPress={toggleOriginal}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, maxWidth: '100%', columnGap: SPACING.sm, rowGap: SPACING.xs },
  // A full-size touch target that takes only one line of the layout.
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: (TYPOGRAPHY.body.lineHeight - MIN_TOUCH_SIZE) / 2,
  },
});
