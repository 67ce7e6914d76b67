import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConversationDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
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
