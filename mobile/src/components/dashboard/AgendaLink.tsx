import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import type { BookingListItem } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface AgendaLinkProps extends PropsWithChildren {
  booking: BookingListItem;
  title: string;
  subtitle: string;
}

/** The summary of a job or request, which opens its booking. `children` go below the subtitle. */
export function AgendaLink({ booking, title, subtitle, children }: AgendaLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Row gap="md">
        <Avatar user={booking.learner} size={44} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {children}
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
}
