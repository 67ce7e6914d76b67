import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { translateErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { UserText } from '@/components/ui/UserText';
import { SPACING } from '@/constants/theme';
import {
  type FailureCode,
  type OutboxMessage,
  removeOutboxMessage,
  retryOutboxMessage,
} from '@/store/outbox';

import { Bubble } from './Bubble';
import { OutboxStatus } from './MessageStatus';
import { MessageTouchable } from './MessageTouchable';
import { OutboxAttachment } from './OutboxAttachment';

interface OutboxBubbleProps {
  message: OutboxMessage;
  onOpenOptions: () => void;
}

interface FailureActionsProps {
  message: OutboxMessage;
  failureCode: FailureCode;
}

function FailureActions({ message, failureCode }: FailureActionsProps): ReactElement {
  const { t } = useTranslation();
  const reason =
    failureCode === 'upload_failed'
      ? t('chat.message.uploadFailed')
      : translateErrorCode(failureCode, t);

  return (
    <Column style={styles.failure}>
      <ErrorMessage message={reason} />
      <Row gap="lg" isWrapping style={styles.actions}>
        <Button
          variant="link"
          isCompact
          label={t('common.actions.delete')}
          onPress={() => removeOutboxMessage(message.clientMessageId)}
        />
        <Button
          variant="link"
          isCompact
          label={t('common.actions.retry')}
          onPress={() => retryOutboxMessage(message)}
        />
      </Row>
    </Column>
  );
}

export function OutboxBubble({ message, onOpenOptions }: OutboxBubbleProps): ReactElement {
  const { file, text, failureCode } = message;
  return (
    <>
      <Bubble isOwn media={file && <OutboxAttachment message={message} file={file} />}>
        {text ? (
          <MessageTouchable onOpenOptions={onOpenOptions}>
            <UserText text={text} color="onOwnMessage" />
          </MessageTouchable>
        ) : null}
        <OutboxStatus hasFailed={failureCode !== null} color="onOwnMessage" />
      </Bubble>
      {failureCode && <FailureActions message={message} failureCode={failureCode} />}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
