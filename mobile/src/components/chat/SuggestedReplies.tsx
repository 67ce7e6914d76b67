import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ConversationDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/ui/useNow';
import { listSuggestionNames } from '@/utils/messages';

interface SuggestedRepliesProps {
  conversation: ConversationDetail;
  onSelect: (text: string) => void;
}

export function SuggestedReplies({ conversation, onSelect }: SuggestedRepliesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const texts = listSuggestionNames(conversation, now).map((name) => t(`chat.suggestions.${name}`));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
