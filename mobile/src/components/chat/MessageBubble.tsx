import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChatMessage } from '@/api/generated';
import { TranslationBadge } from '@/components/translation/TranslationBadge';
import { Row } from '@/components/ui/Stack';
import { UserText } from '@/components/ui/UserText';
import { SPACING } from '@/constants/theme';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';

import { Bubble } from './Bubble';
import { MessageAttachment } from './MessageAttachment';
import { MessageStatus } from './MessageStatus';
import { MessageTouchable } from './MessageTouchable';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isRead: boolean;
  onOpenOptions: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  isRead,
  onOpenOptions,
}: MessageBubbleProps): ReactElement {
  const { attachment, translation } = message;
  const texts = useTranslatedTexts([translation]);
  const text = isOwn ? message.text : texts.getShownText(message.text, translation);

  return (
    <Bubble
      isOwn={isOwn}
      media={attachment && <MessageAttachment media={attachment} onOpenOptions={onOpenOptions} />}
    >
      {text ? (
        <MessageTouchable onOpenOptions={onOpenOptions}>
          <UserText
            hasLinks
            onLinkLongPress={onOpenOptions}
            text={text}
            color={isOwn ? 'onOwnMessage' : 'text'}
          />
        </MessageTouchable>
      ) : null}
      <Row isWrapping style={styles.footer}>
        {!isOwn && <TranslationBadge texts={texts} />}
        <MessageStatus createdAt={message.createdAt} isOwn={isOwn} isRead={isRead} />
      </Row>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.md },
});
