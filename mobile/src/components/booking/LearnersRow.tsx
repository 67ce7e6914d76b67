import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useLearnerTexts } from '@/hooks/learners/useLearnerTexts';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function LearnersRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { title, details } = useLearnerTexts(booking);
  const mediaText = t(booking.mediaAllowed ? 'booking.media.allowed' : 'booking.media.forbidden');
  return (
    <ListRow
      icon={booking.learnerCount > 1 ? 'people-outline' : 'happy-outline'}
      title={title}
      subtitle={joinDetails(...details, mediaText)}
    />
  );
}
