import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConversationDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/ui/useNow';
import { listLessonDaySuggestions } from '@/utils/messages';

interface SuggestedRepliesProps {
  conversation: ConversationDetail;
  isThreadEmpty: boolean;
  onSelect: (text: string) => void;
}

export function SuggestedReplies({
  conversation,
  isThreadEmpty,
  onSelect,
}: SuggestedRepliesProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const names = listLessonDaySuggestions(conversation, now);
  if (isThreadEmpty) names.unshift('hello');
  if (names.length === 0) return null;
  const texts = names.map((name) => t(`chat.suggestions.${name}`));

  return (
    <ChipRow contentContainerStyle={styles.content}>
      {texts.map((text) => (
        <Button
          key={text}
          variant="secondary"
          isCompact
          label={text}
          aria-label={t('chat.composer.sendSuggestion', { text })}
          onPress={() => onSelect(text)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
