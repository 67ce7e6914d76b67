import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallKind, ConversationDetail } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { BackButton } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowShort } from '@/hooks/ui/useIsWindowShort';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { startCall } from '@/store/calls/currentCall';
import { showSnackbar } from '@/store/snackbar';

import { ContactSheet } from './ContactSheet';

interface ThreadHeaderProps {
  conversation: ConversationDetail;
}

/** Stays pressable while calls are not allowed, so that it can say why. */
function StartCallButton({
  conversation,
  kind,
}: ThreadHeaderProps & { kind: CallKind }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handlePress(): void {
    if (conversation.canCall) startCall(conversation.otherUser, kind);
    else showSnackbar(t('chat.header.callsNeedBooking'));
  }

  return (
    <IconButton
      icon={kind === 'video' ? 'videocam-outline' : 'call-outline'}
      label={t(`chat.calls.kinds.${kind}`)}
      requiresNetwork
      onPress={handlePress}
      style={!conversation.canCall && styles.unavailable}
    />
  );
}

export function ThreadHeader({ conversation }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsWindowShort();
  const { otherUser } = conversation;

  return (
    <Row style={styles.header}>
      <BackButton />
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.contact}>
        <Avatar user={otherUser} size={40} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {getDisplayName(otherUser)}
          </Text>
          {otherUser.isActive && !isCompact && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {t('chat.header.writesIn', { language: t(`common.languages.${otherUser.language}`) })}
            </Text>
          )}
        </Column>
      </Touchable>
      {conversation.canSend && (
        <>
          <StartCallButton conversation={conversation} kind="voice" />
          <StartCallButton conversation={conversation} kind="video" />
        </>
      )}
      {isSheetOpen && (
        <ContactSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  contact: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  unavailable: { opacity: DISABLED_OPACITY },
}));
