import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BookingDetail, BookingStatus } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/ui/useNow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { FAILED_STATUSES, hasCounterProposal, isLessonTimeTaken } from '@/utils/bookings';
import { getBangkokDate } from '@/utils/dates';

import { BookingTimeline } from './BookingTimeline';

type Progress = Pick<BookingDetail, 'status' | 'timeline' | 'remainingStatuses'>;

/** An overdue lesson counts as accepted while it can be paid, and as expired once it cannot. */
function getProgress(booking: BookingDetail): Progress {
  const { status, timeline, remainingStatuses } = booking;
  if (isLessonTimeTaken(booking)) return { status, timeline, remainingStatuses: [] };
  return { status: booking.isPaymentOverdue ? 'accepted' : status, timeline, remainingStatuses };
}

/** One segment for each status that the booking has had or will have. */
function ProgressBar({ progress }: { progress: Progress }): ReactElement {
  const styles = useStyles();
  const reachedStatuses = new Set(progress.timeline.map((entry) => entry.status));
  if (progress.remainingStatuses.length > 0) reachedStatuses.delete('expired');
  const hasFailed = FAILED_STATUSES.includes(progress.status);
  return (
    <Row gap="xs">
      {[...reachedStatuses].map((status) => (
        <View key={status} style={[styles.segment, hasFailed ? styles.failed : styles.reached]} />
      ))}
      {progress.remainingStatuses.map((status) => (
        <View key={status} style={styles.segment} />
      ))}
    </Row>
  );
}

/** The timeline, which is folded to a progress bar unless today's lesson has steps left. */
export function BookingProgress({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = getProgress(booking);
  const [nextStatus] = progress.remainingStatuses;
  const isLessonDay = getBangkokDate(useNow()) === getBangkokDate(booking.startAt);
  const [chosenExpansion, setChosenExpansion] = useState<boolean | null>(null);
  const isExpanded = chosenExpansion ?? (isLessonDay && nextStatus !== undefined);

  function describeCurrentStep(): string {
    const lastEntry = progress.timeline.at(-1);
    return lastEntry?.status === 'cancelled'
      ? t(`booking.timeline.cancelledBy.${lastEntry.actorRole}`)
      : t(`booking.statuses.${progress.status}`);
  }

  function describeNextStep(status: BookingStatus): string {
    if (status === 'accepted') {
      const isOwnAnswer = booking.viewerRole === 'teacher' || hasCounterProposal(booking);
      return t(`booking.progress.nextAnswer.${isOwnAnswer ? 'own' : 'other'}`);
    }
    if (status === 'paid') return t('booking.progress.nextPayment');
    return t('booking.progress.next', { step: t(`booking.statuses.${status}`) });
  }

  return (
    <Column style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setChosenExpansion(!isExpanded)}
        style={styles.summary}
      >
        <ProgressBar progress={progress} />
        <Row gap="sm">
          <Row isFlexible isWrapping style={styles.labels}>
            <Text variant="bodyStrong">
              {isExpanded ? t('booking.progress.title') : describeCurrentStep()}
            </Text>
            {nextStatus && !isExpanded && (
              <Text variant="caption" color="textSecondary">
                {describeNextStep(nextStatus)}
              </Text>
            )}
          </Row>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <BookingTimeline
          timeline={progress.timeline}
          remainingStatuses={progress.remainingStatuses}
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
