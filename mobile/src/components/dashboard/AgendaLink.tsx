import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { BookingListItem } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { getAttendee } from '@/utils/students';

interface AgendaLinkProps {
  booking: BookingListItem;
  title: string;
  /** One line each. */
  details: (string | false | undefined)[];
  trailing?: ReactNode;
}

const AVATAR_SIZE = 44;
export const AGENDA_TEXT_INSET = AVATAR_SIZE + SPACING.md;

/** The summary of a job, request or proposal, which opens its booking. */
export function AgendaLink({ booking, title, details, trailing }: AgendaLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Row gap="md">
        <AdaptiveRow isFlexible leading={<Avatar user={getAttendee(booking)} size={AVATAR_SIZE} />}>
          <Text variant="bodyStrong">{title}</Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {detail}
            </Text>
          ))}
        </AdaptiveRow>
        {trailing}
      </Row>
    </Touchable>
  );
}
