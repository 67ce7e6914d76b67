import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaRequest } from '@/api/generated';
import { ReplyButtons } from '@/components/booking/ReplyButtons';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useRequestWarnings } from '@/hooks/teaching/useRequestWarnings';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { AnswerRow } from './AnswerRow';

export function RequestRow({ request }: { request: AgendaRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime, formatDistance, formatDuration, joinDetails } =
    useFormatters();
  const { obstacle, warnings } = useRequestWarnings(request);
  const { booking, lessonCount, freeLessonCount } = request;
  const earningSatang = (booking.earningSatang ?? 0) * freeLessonCount;

  return (
    <AnswerRow
      answer={request}
      details={[
        joinDetails(formatDateTime(booking.startAt), formatDuration(booking.durationMin)),
        !obstacle && t('dashboard.requests.earning', { amount: formatBaht(earningSatang) }),
      ]}
      terms={[
        booking.learnerCount > 1 && t('booking.learnerCount', { count: booking.learnerCount }),
        booking.paymentMethod === 'cash' && t('common.paymentMethods.cash'),
        formatDistance(booking.distanceKm),
      ]}
      buttons={
        <ReplyButtons
          booking={booking}
          lessonCount={lessonCount}
          freeLessonCount={freeLessonCount}
          canAccept={!obstacle}
          isCompact
        />
      }
    >
      {obstacle && <Badge tone="error" label={obstacle} />}
      {warnings.map((warning) => (
        <Text key={warning} variant="captionStrong" color="warning">
          {warning}
        </Text>
      ))}
    </AnswerRow>
  );
}
