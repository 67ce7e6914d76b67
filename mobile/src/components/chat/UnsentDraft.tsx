import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { UserText } from '@/components/ui/UserText';
import { copyToClipboard } from '@/store/clipboard';
import { setMessageDraft, useMessageDraft } from '@/store/messageDrafts';

/** What was in the composer when the thread closed. Renders nothing if that was empty. */
export function UnsentDraft({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const draft = useMessageDraft(conversationId).trim();
  if (draft === '') return null;

  return (
    <Row gap="sm">
      <Column isFlexible>
        <UserText text={t('chat.list.draft', { text: draft })} numberOfLines={2} />
      </Column>
      <IconButton
        icon="copy-outline"
        variant="outlined"
        label={t('chat.closed.copyDraft')}
        onPress={() => copyToClipboard(draft, t('chat.message.copied'))}
      />
      <IconButton
        icon="trash-outline"
        variant="outlined"
        label={t('chat.closed.deleteDraft')}
        onPress={() => setMessageDraft(conversationId, '')}
      />
    </Row>
  );
}
