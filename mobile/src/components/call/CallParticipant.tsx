import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { CallState } from '@/store/calls/callState';

import { CallAvatar } from './CallAvatar';
import { CallStatus } from './CallStatus';

// Two badges share the space above the controls with the user's own video.
const MAX_BADGE_SCALE = 1.2;

function MediaBadge({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.badge}>
      <Icon name={icon} size={16} color="onDark" />
      <Text
        variant="caption"
        color="onDark"
        maxFontSizeMultiplier={MAX_BADGE_SCALE}
        style={styles.badgeLabel}
      >
        {label}
      </Text>
    </Row>
  );
}

function RemoteMediaBadges({ call }: { call: CallState }): ReactElement | null {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  if (call.connectedAt === null || call.endReason) return null;
  const name = getFirstName(call.otherUser);
  return (
    <>
      {call.remoteMedia.isMuted && (
        <MediaBadge icon="mic-off" label={t('call.remoteMuted', { name })} />
      )}
      {call.kind === 'video' && !call.remoteMedia.isCameraOn && (
        <MediaBadge icon="videocam-off" label={t('call.remoteCameraOff', { name })} />
      )}
    </>
  );
}

/** The other user and the call's status, while there is no remote video. */
export function ParticipantPortrait({ call }: { call: CallState }): ReactElement {
  const { getDisplayName } = useFormatters();
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.portrait}>
      <CallAvatar user={call.otherUser} isPulsing={call.connectedAt === null && !call.endReason} />
      <Text role="heading" variant="title" color="onDark" isCentered numberOfLines={2}>
        {getDisplayName(call.otherUser)}
      </Text>
      <CallStatus call={call} />
      <Column gap="sm" style={styles.details}>
        {call.failureMessage !== null && (
          <Text color="onDarkSecondary" isCentered>
            {call.failureMessage}
          </Text>
        )}
        <RemoteMediaBadges call={call} />
      </Column>
    </ScrollView>
  );
}

/** The other user and the call's status, in a corner of the remote video. */
export function ParticipantCaption({ call }: { call: CallState }): ReactElement {
  const { getDisplayName } = useFormatters();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.caption}>
      <Column style={styles.captionPanel}>
        <Text role="heading" variant="heading" color="onDark" numberOfLines={1}>
          {getDisplayName(call.otherUser)}
        </Text>
        <Row>
          <CallStatus call={call} />
        </Row>
      </Column>
      <RemoteMediaBadges call={call} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  portrait: { alignItems: 'center', paddingTop: '10%', paddingHorizontal: SPACING.xxl },
  details: { alignItems: 'center', maxWidth: '100%', marginVertical: SPACING.md },
  caption: {
    alignItems: 'flex-start',
    padding: SPACING.md,
    // Clears the flip button.
    marginEnd: MIN_TOUCH_SIZE + SPACING.md,
  },
  captionPanel: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.darkOverlay,
  },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.darkControl,
  },
  badgeLabel: { flexShrink: 1 },
}));
