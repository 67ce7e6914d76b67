import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import type { CalendarDate } from '@/utils/dates';
import { isOutboxMessage, type ThreadMessage } from '@/utils/messages';

import { Bubble } from './Bubble';
import { CallEntryRow } from './CallEntryRow';
import { MessageBubble } from './MessageBubble';
import { OutboxBubble } from './OutboxBubble';

interface MessageContentProps {
  message: ThreadMessage;
  isRead: boolean;
  canSend: boolean;
  onOpenOptions: (message: ThreadMessage) => void;
}

interface MessageRowProps extends MessageContentProps {
  separatorDate: CalendarDate | null;
}

function DaySeparator({ date }: { date: CalendarDate }): ReactElement {
  const { formatDayHeading } = useFormatters();
  const now = useNow();

  return (
    <Text role="heading" variant="caption" color="textSecondary" isCentered style={styles.day}>
      {formatDayHeading(date, now)}
    </Text>
  );
}

function MessageContent({
  message,
  isRead,
  canSend,
  onOpenOptions,
}: MessageContentProps): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const openOptions = (): void => onOpenOptions(message);

  if (isOutboxMessage(message)) {
    return <OutboxBubble message={message} canSend={canSend} onOpenOptions={openOptions} />;
  }
  const isOwn = message.senderId === userId;
  if (message.call) {
    return <CallEntryRow call={message.call} createdAt={message.createdAt} isOwn={isOwn} />;
  }
  if (message.isDeleted) {
    return (
      <Bubble isOwn={false}>
        <Text color="textSecondary">{t('chat.message.deleted')}</Text>
      </Bubble>
    );
  }
  return (
    <MessageBubble message={message} isOwn={isOwn} isRead={isRead} onOpenOptions={openOptions} />
  );
}

// The list calls `renderItem` for every row whose index changes, which the compiler cannot skip.
export const MessageRow = memo(function MessageRow({
  separatorDate,
  ...contentProps
}: MessageRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {separatorDate ? <DaySeparator date={separatorDate} /> : null}
      <MessageContent {...contentProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  day: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
