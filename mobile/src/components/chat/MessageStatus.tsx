import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface MessageStatusProps {
  createdAt: string;
  isOwn: boolean;
  isRead: boolean;
}

interface OutboxStatusProps {
  hasFailed: boolean;
  color: ColorName;
}

/** The time of a stored message and, on the user's own, one tick for sent or two for read. */
export function MessageStatus({ createdAt, isOwn, isRead }: MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <Row gap="xs" style={styles.status}>
      <Text variant="label" color={isOwn ? 'onOwnMessage' : 'textSecondary'} style={styles.text}>
        {formatTime(createdAt)}
      </Text>
      {isOwn && (
        <View
          accessible
          role="img"
          aria-label={isRead ? t('chat.statuses.read') : t('chat.statuses.sent')}
        >
          <Icon name={isRead ? 'checkmark-done' : 'checkmark'} size={16} color="onOwnMessage" />
        </View>
      )}
    </Row>
  );
}

export function OutboxStatus({ hasFailed, color }: OutboxStatusProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs" style={styles.status}>
      <Text variant="label" color={color} style={styles.text}>
        {hasFailed ? t('chat.statuses.failed') : t('chat.statuses.sending')}
      </Text>
      <Icon name={hasFailed ? 'alert-circle' : 'time-outline'} size={14} color={color} />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { marginStart: 'auto' },
  text: { fontWeight: '400' },
});
