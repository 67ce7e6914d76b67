import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { translateErrorCode } from '@/api/errors';
import { translateUploadRefusal } from '@/api/uploads';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { copyToClipboard } from '@/store/clipboard';
import {
  type FailureCode,
  type OutboxMessage,
  removeOutboxMessage,
  retryOutboxMessage,
} from '@/store/outbox';

interface SendFailureProps {
  message: OutboxMessage;
  failureCode: FailureCode;
  /** False in a closed thread, whose notice already gives the reason. */
  canSend: boolean;
}

// The server would refuse the same file again.
const REFUSED_FILE_CODES: FailureCode[] = [
  'corrupt_file',
  'file_too_large',
  'payload_too_large',
  'too_many_pixels',
  'unsupported_file_type',
  'video_too_long',
];

/** Why a message was not sent, and what the user can do with it. */
export function SendFailure({ message, failureCode, canSend }: SendFailureProps): ReactElement {
  const { t } = useTranslation();
  const canRetry = canSend && !REFUSED_FILE_CODES.includes(failureCode);

  function getReason(): string {
    if (failureCode === 'upload_failed') return t('chat.message.uploadFailed');
    if (message.file) return translateUploadRefusal(failureCode, message.file, 'chat', t);
    return translateErrorCode(failureCode, t);
  }

  return (
    <>
      {canSend && (
        <Column style={styles.reason}>
          <ErrorMessage message={getReason()} />
        </Column>
      )}
      <Row gap="lg" isWrapping style={styles.actions}>
        <Button
          variant="link"
          isCompact
          label={t('common.actions.delete')}
          onPress={() => removeOutboxMessage(message.clientMessageId)}
        />
        {canRetry && (
          <Button
            variant="link"
            isCompact
            label={t('common.actions.retry')}
            onPress={() => retryOutboxMessage(message)}
          />
        )}
        {!canSend && message.text !== '' && (
          <Button
            variant="link"
            isCompact
            label={t('chat.message.copy')}
            onPress={() => copyToClipboard(message.text, t('chat.message.copied'))}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
