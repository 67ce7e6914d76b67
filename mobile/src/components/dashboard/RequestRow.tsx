import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaRequest } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { ReplyButtons } from '@/components/booking/ReplyButtons';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';

import { AgendaLink } from './AgendaLink';

export function RequestRow({ request }: { request: AgendaRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime, formatDistance, formatDuration, getFirstName, joinDetails } =
    useFormatters();
  const styles = useStyles();
  const { booking, lessonCount, earningSatang } = request;

  const title = joinDetails(
    formatDateTime(booking.startAt),
    t(`common.subjects.${booking.subject}`),
  );
  const subtitle = joinDetails(
    getFirstName(booking.learner),
    formatDuration(booking.durationMin),
    formatDistance(booking.distanceKm),
    t('dashboard.requests.earning', { amount: formatBaht(earningSatang) }),
  );

  return (
    <Column gap="md" style={styles.row}>
      <AgendaLink booking={booking} title={title} subtitle={subtitle}>
        <Row gap="xs" isWrapping style={styles.badges}>
          <BookingStatusBadge booking={booking} />
          {lessonCount > 1 && (
            <Badge
              tone="accent"
              icon="repeat"
              label={t('booking.weeklyLessonCount', { count: lessonCount })}
            />
          )}
          {booking.learnerCount > 1 && (
            <Badge
              tone="accent"
              icon="people"
              label={t('booking.learnerCount', { count: booking.learnerCount })}
            />
          )}
          {booking.paymentMethod === 'cash' && (
            <Badge tone="neutral" icon="cash-outline" label={t('common.paymentMethods.cash')} />
          )}
        </Row>
      </AgendaLink>
      <ReplyButtons booking={booking} lessonCount={lessonCount} isCompact />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  badges: { marginTop: SPACING.xs },
}));
