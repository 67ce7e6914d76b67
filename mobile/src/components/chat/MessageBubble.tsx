import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ChatMessage } from '@/api/generated';
import { Row } from '@/components/ui/Stack';
import { UserText } from '@/components/ui/UserText';
import { SPACING } from '@/constants/theme';

import { Bubble } from './Bubble';
import { MessageAttachment } from './MessageAttachment';
import { MessageStatus } from './MessageStatus';
import { MessageTouchable } from './MessageTouchable';
import { TranslationBadge } from './TranslationBadge';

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
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const { attachment, translation } = message;
  const text = isOwn || isOriginalShown ? message.text : (translation.text ?? message.text);

  return (
    <Bubble
      isOwn={isOwn}
      media={attachment && <MessageAttachment media={attachment} onOpenOptions={onOpenOptions} />}
    >
      {text ? (
        <MessageTouchable onOpenOptions={onOpenOptions}>
          <UserText text={text} color={isOwn ? 'onOwnMessage' : 'text'} />
        </MessageTouchable>
      ) : null}
      <Row isWrapping style={styles.footer}>
        {!isOwn && (
          <TranslationBadge
            state={translation.state}
            isOriginalShown={isOriginalShown}
            onToggle={() => setIsOriginalShown(!isOriginalShown)}
          />
        )}
        <MessageStatus createdAt={message.createdAt} isOwn={isOwn} isRead={isRead} />
      </Row>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.md },
});
