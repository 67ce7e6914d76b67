import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenConversation } from '@/hooks/chat/useConversations';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function OpenChatButton({ learner }: { learner: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const { openConversation, isOpening } = useOpenConversation();

  return (
    <IconButton
      icon="chatbubble-outline"
      variant="outlined"
      label={t('booking.actions.message', { name: getFirstName(learner) })}
      disabled={isOpening}
      onPress={() => openConversation(learner.id)}
    />
  );
}
