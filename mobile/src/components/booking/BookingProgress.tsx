import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { createThemedStyles } from '@/hooks/useTheme';
import { FAILED_STATUSES } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

import { BookingTimeline } from './BookingTimeline';

/** One segment for each status that the booking has had or will have. */
function ProgressBar({ booking }: { booking: BookingDetail }): ReactElement {
  const styles = useStyles();
  const reachedStatuses = new Set(booking.timeline.map((entry) => entry.status));
  if (booking.remainingStatuses.length > 0) reachedStatuses.delete('expired');
  const hasFailed = FAILED_STATUSES.includes(booking.status) && !booking.isPaymentOverdue;
  return (
    <Row gap="xs">
      {[...reachedStatuses].map((status) => (
        <View key={status} style={[styles.segment, hasFailed ? styles.failed : styles.reached]} />
      ))}
      {booking.remainingStatuses.map((status) => (
        <View key={status} style={styles.segment} />
      ))}
    </Row>
  );
}

/** The timeline, which is open on the lesson's day and otherwise folded to a progress bar. */
export function BookingProgress({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [nextStatus] = booking.remainingStatuses;
  const isLessonDay = getBangkokDate(useNow()) === getBangkokDate(booking.startAt);
  const [chosenExpansion, setChosenExpansion] = useState<boolean | null>(null);
  const isExpanded = chosenExpansion ?? isLessonDay;

  return (
    <Column style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setChosenExpansion(!isExpanded)}
        style={styles.summary}
      >
        <ProgressBar booking={booking} />
        <Row gap="sm">
          <Row isFlexible isWrapping style={styles.labels}>
            <Text variant="bodyStrong">
              {isExpanded
                ? t('booking.progress.title')
                : t(`booking.statuses.${booking.isPaymentOverdue ? 'accepted' : booking.status}`)}
            </Text>
            {nextStatus && !isExpanded && (
              <Text variant="caption" color="textSecondary">
                {t('booking.progress.next', { step: t(`booking.statuses.${nextStatus}`) })}
              </Text>
            )}
          </Row>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <BookingTimeline
          timeline={booking.timeline}
          remainingStatuses={booking.remainingStatuses}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  summary: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  labels: { columnGap: SPACING.sm },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.accentText },
  failed: { backgroundColor: colors.outline },
}));
