import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { useUnblockUserMutation } from '@/hooks/safety/useBlocks';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { UnsentDraft } from './UnsentDraft';

interface ClosedThreadNoticeProps {
  conversation: ConversationDetail;
}

type ClosureReason = 'inactive' | 'blockedByMe' | 'blockedByOther';

function getClosureReason({ otherUser, isBlockedByMe }: ConversationDetail): ClosureReason {
  if (!otherUser.isActive) return 'inactive';
  return isBlockedByMe ? 'blockedByMe' : 'blockedByOther';
}

/** Replaces the composer when the user cannot send messages. */
export function ClosedThreadNotice({ conversation }: ClosedThreadNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const unblockMutation = useUnblockUserMutation();
  const { otherUser } = conversation;
  const reason = getClosureReason(conversation);
  const message = t(`chat.closed.${reason}`, { name: getFirstName(otherUser) });
  useAnnouncement(message);

  return (
    <Footer>
      <UnsentDraft conversationId={conversation.id} />
      <Notice tone="neutral" icon="ban-outline" message={message} />
      {reason === 'blockedByMe' && (
        <Button
          variant="secondary"
          requiresNetwork
          label={t('chat.closed.unblock')}
          isLoading={unblockMutation.isPending}
          onPress={() => unblockMutation.mutate(otherUser.id)}
        />
      )}
    </Footer>
  );
}
