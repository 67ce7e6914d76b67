import type { ReactElement } from 'react';

import { UserText } from '@/components/ui/UserText';
import type { OutboxMessage } from '@/store/outbox';

import { Bubble } from './Bubble';
import { OutboxStatus } from './MessageStatus';
import { MessageTouchable } from './MessageTouchable';
import { OutboxAttachment } from './OutboxAttachment';
import { SendFailure } from './SendFailure';

interface OutboxBubbleProps {
  message: OutboxMessage;
  canSend: boolean;
  onOpenOptions: () => void;
}

export function OutboxBubble({ message, canSend, onOpenOptions }: OutboxBubbleProps): ReactElement {
  const { file, text, failureCode } = message;
  return (
    <>
      <Bubble isOwn media={file && <OutboxAttachment message={message} file={file} />}>
        {text ? (
          <MessageTouchable onOpenOptions={onOpenOptions}>
            <UserText hasLinks onLinkLongPress={onOpenOptions} text={text} color="onOwnMessage" />
          </MessageTouchable>
        ) : null}
        <OutboxStatus hasFailed={failureCode !== null} color="onOwnMessage" />
      </Bubble>
      {failureCode && <SendFailure message={message} failureCode={failureCode} canSend={canSend} />}
    </>
  );
}
