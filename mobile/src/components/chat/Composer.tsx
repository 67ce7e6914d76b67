import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '@/api/errors';
import type { ConversationDetail } from '@/api/generated';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { setMessageDraft, useMessageDraft } from '@/store/messageDrafts';
import { enqueueFiles, enqueueMessage } from '@/store/outbox';
import type { LocalFile } from '@/utils/media';

import { ComposerInput } from './ComposerInput';
import { SuggestedReplies } from './SuggestedReplies';

interface ComposerProps {
  conversation: ConversationDetail;
  isThreadEmpty: boolean;
}

const MAX_FILES_PER_PICK = 10;

export function Composer({ conversation, isThreadEmpty }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useMessageDraft(conversation.id);
  const [hasReplied, setHasReplied] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const trimmedDraft = draft.trim();
  const isTooLong = trimmedDraft.length > MAX_MESSAGE_LENGTH;
  const lengthError = isTooLong ? t('common.tooLong', { limit: MAX_MESSAGE_LENGTH }) : undefined;
  useAnnouncement(lengthError);

  function sendText(text: string): void {
    enqueueMessage(conversation.id, { text });
    setMessageDraft(conversation.id, '');
    setHasReplied(true);
  }

  function sendFiles(files: LocalFile[]): void {
    enqueueFiles(conversation.id, files).catch(showError);
  }

  return (
    <>
      {!hasReplied && draft === '' && (
        <SuggestedReplies
          conversation={conversation}
          isThreadEmpty={isThreadEmpty}
          onSelect={sendText}
        />
      )}
      <Column gap="xs" style={styles.composer}>
        {isTooLong && (
          <Text variant="caption" color="error" isCentered>
            {lengthError}
          </Text>
        )}
        <Row style={styles.controls}>
          <IconButton
            icon="image-outline"
            label={t('chat.composer.attach')}
            onPress={() => setIsPickerOpen(true)}
          />
          <ComposerInput
            value={draft}
            onChangeText={(text) => setMessageDraft(conversation.id, text)}
          />
          <IconButton
            icon="arrow-up"
            variant="accent"
            label={t('chat.composer.send')}
            disabled={trimmedDraft === '' || isTooLong}
            onPress={() => sendText(trimmedDraft)}
          />
        </Row>
      </Column>
      {isPickerOpen && (
        <MediaSourceSheet
          purpose="chat"
          maxCount={MAX_FILES_PER_PICK}
          onPick={sendFiles}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    paddingVertical: 10,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  controls: { alignItems: 'flex-end' },
}));
