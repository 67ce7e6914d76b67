import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

/** Who is learning, and in which language. The teacher gets the media permission as a notice. */
export function LearnersRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatLearners, joinDetails } = useFormatters();
  const { learnerProfiles: profiles, learnerCount } = booking;
  const names = formatLearners(profiles, useNow());
  const countText = t('booking.learnerCount', { count: learnerCount });
  const mediaText = t(booking.mediaAllowed ? 'booking.media.allowed' : 'booking.media.forbidden');
  return (
    <ListRow
      icon={learnerCount > 1 ? 'people-outline' : 'happy-outline'}
      title={names || countText}
      subtitle={joinDetails(
        ...profiles.map(({ level }) => t(`learners.levels.${level}`)),
        names !== '' && learnerCount > profiles.length && countText,
        t(`common.languages.${booking.language}`),
        booking.viewerRole === 'learner' && mediaText,
      )}
    />
  );
}
