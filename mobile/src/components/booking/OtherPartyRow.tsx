import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { RatingText } from '@/components/teacher/RatingText';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useOpenConversation } from '@/hooks/chat/useConversations';
import { useLearnerTexts } from '@/hooks/learners/useLearnerTexts';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { startCall } from '@/store/calls/currentCall';
import { getOtherParty, isActionAllowed } from '@/utils/bookings';

function TeacherIdentity({ booking }: { booking: BookingDetail }): ReactElement {
  const { getDisplayName } = useFormatters();
  return (
    <AdaptiveRow leading={<Avatar user={booking.teacher} size={48} />}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {getDisplayName(booking.teacher)}
      </Text>
      <RatingText ratingAvg={booking.teacherRatingAvg} ratingCount={booking.teacherRatingCount} />
    </AdaptiveRow>
  );
}

/** The learners that the request names, or else the user who booked. */
function LearnerIdentity({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName, joinDetails } = useFormatters();
  const { title, details } = useLearnerTexts(booking);
  const [profile] = booking.learnerProfiles;
  const name = getDisplayName(booking.learner);
  return (
    <AdaptiveRow
      leading={
        <Avatar
          user={profile ? { name: profile.name, avatarUrl: null } : booking.learner}
          size={48}
        />
      }
    >
      <Text variant="bodyStrong">{profile ? title : name}</Text>
      <Text variant="caption" color="textSecondary">
        {profile
          ? joinDetails(...details, t('booking.detail.bookedBy', { name }))
          : joinDetails(title, ...details)}
      </Text>
    </AdaptiveRow>
  );
}

export function OtherPartyRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const { openConversation, isOpening } = useOpenConversation();
  const otherParty = getOtherParty(booking);
  const name = getFirstName(otherParty);

  return (
    <AdaptiveRow
      gap="sm"
      style={styles.row}
      trailing={
        <Row gap="sm">
          {isActionAllowed(booking, 'chat') && (
            <IconButton
              icon="chatbubble-outline"
              variant="outlined"
              label={t('booking.actions.chat', { name })}
              disabled={isOpening}
              onPress={() => openConversation(otherParty.id)}
            />
          )}
          {isActionAllowed(booking, 'call') && (
            <IconButton
              icon="call-outline"
              variant="outlined"
              label={t('booking.actions.call', { name })}
              requiresNetwork
              onPress={() => startCall(otherParty, 'voice')}
            />
          )}
        </Row>
      }
    >
      {booking.viewerRole === 'learner' ? (
        <Touchable
          onPress={() => navigation.navigate('TeacherProfile', { teacherId: otherParty.id })}
        >
          <TeacherIdentity booking={booking} />
        </Touchable>
      ) : (
        <LearnerIdentity booking={booking} />
      )}
    </AdaptiveRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
