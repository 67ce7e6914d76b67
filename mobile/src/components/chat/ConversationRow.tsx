import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UserText } from '@/components/ui/UserText';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { ChatRow } from '@/hooks/chat/useConversations';
import { useOutboxMessages } from '@/hooks/chat/useMessages';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { useMessageDraft } from '@/store/messageDrafts';
import { useLiveTranslations } from '@/store/translations';
import { getBangkokDate } from '@/utils/dates';
import { getMessagePreview, isOutboxMessage, type ThreadMessage } from '@/utils/messages';

import { OutboxStatus } from './MessageStatus';
import { UnreadBadge } from './UnreadBadge';

interface ConversationRowProps {
  conversation: ChatRow;
}

function ActivityTime({ conversation }: ConversationRowProps): ReactElement {
  const { formatRelativeDate, formatTime } = useFormatters();
  const now = useNow();
  const { createdAt } = conversation.lastMessage;
  const date = getBangkokDate(createdAt);
  const isToday = date === getBangkokDate(now);

  return (
    <Text variant="caption" color={conversation.unreadCount > 0 ? 'accentText' : 'textSecondary'}>
      {isToday ? formatTime(createdAt) : formatRelativeDate(date, 'dayMonth', now)}
    </Text>
  );
}

function useTranslatedMessage(message: ThreadMessage): ThreadMessage {
  const [translation] = useLiveTranslations(isOutboxMessage(message) ? [] : [message.translation]);
  return translation ? { ...message, translation } : message;
}

function PreviewLine({ conversation }: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const draft = useMessageDraft(conversation.id).trim();
  const outboxMessages = useOutboxMessages(conversation.id);
  const hasFailure = outboxMessages.some((message) => message.failureCode !== null);
  const queuedMessage = outboxMessages.findLast((message) => message.failureCode === null);
  const { unreadCount } = conversation;
  const lastMessage = useTranslatedMessage(conversation.lastMessage);
  const preview =
    draft && unreadCount === 0
      ? t('chat.list.draft', { text: draft })
      : getMessagePreview(queuedMessage ?? lastMessage, userId, t);

  return (
    <Row gap="sm">
      <Row isFlexible>
        <Column style={styles.preview}>
          <UserText
            text={preview}
            color={unreadCount > 0 ? 'text' : 'textSecondary'}
            numberOfLines={1}
          />
        </Column>
      </Row>
      {outboxMessages.length > 0 && (
        <OutboxStatus hasFailed={hasFailure} color={hasFailure ? 'error' : 'textSecondary'} />
      )}
      <UnreadBadge count={unreadCount} />
    </Row>
  );
}

/** A refetch gives a new identity to every conversation whose index has changed. */
function arePropsEqual(previous: ConversationRowProps, next: ConversationRowProps): boolean {
  return replaceEqualDeep(previous.conversation, next.conversation) === previous.conversation;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps): ReactElement {
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      onPress={() => navigation.navigate('ChatThread', { conversationId: conversation.id })}
      style={styles.row}
    >
      <Avatar user={conversation.otherUser} size={52} />
      <Column isFlexible>
        <AdaptiveRow gap="sm" trailing={<ActivityTime conversation={conversation} />}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {getDisplayName(conversation.otherUser)}
          </Text>
        </AdaptiveRow>
        <PreviewLine conversation={conversation} />
      </Column>
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // As wide as its text, so that a preview in the other direction still starts below the name.
  preview: { flexShrink: 1 },
}));
