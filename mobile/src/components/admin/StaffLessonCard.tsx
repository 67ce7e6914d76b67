import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

export function StaffLessonCard({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange, joinDetails } = useFormatters();
  return (
    <Card variant="tinted">
      <AdaptiveRow illustration={<Artwork name={SUBJECT_ARTWORK[booking.subject]} size={52} />}>
        <Text variant="heading">
          {joinDetails(
            t(`common.subjects.${booking.subject}`),
            formatTimeRange(booking.startAt, booking.durationMin),
          )}
        </Text>
        <Text color="textSecondary">{formatDate(getBangkokDate(booking.startAt), 'full')}</Text>
      </AdaptiveRow>
    </Card>
  );
}
