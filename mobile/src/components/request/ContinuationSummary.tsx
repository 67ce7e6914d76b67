import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingDetail, BookingQuote, Continuation } from '@/api/generated';
import { SeriesCard } from '@/components/series/SeriesCard';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useLearnerProfilesQuery } from '@/hooks/learners/useLearnerProfiles';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

import type { RequestFieldProps } from './types';
import { UnavailableDates } from './UnavailableDates';

interface ContinuationSummaryProps extends Pick<RequestFieldProps, 'teacher' | 'draft'> {
  sourceBooking: BookingDetail;
  continuation: Continuation;
  quote: BookingQuote | undefined;
}

/** The next term as the form holds it, and how it differs from the last one. */
export function ContinuationSummary({
  teacher,
  draft,
  sourceBooking,
  continuation,
  quote,
}: ContinuationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { appendLearnerNames, formatBaht, formatDate, formatLessonTitle, joinDetails } =
    useFormatters();
  const profiles = useLearnerProfilesQuery().data ?? sourceBooking.learnerProfiles;
  const selectedProfiles = profiles.filter(({ id }) => draft.learnerProfileIds.includes(id));
  const { subject } = teacher.subjects.find(({ id }) => id === draft.subjectId) ?? sourceBooking;
  const startAt = draft.startAt ?? continuation.startAt;
  const passedOverLessons = startAt === continuation.startAt ? continuation.unavailableLessons : [];
  const oldPriceSatang = sourceBooking.pricePerHourSatang;

  return (
    <Column gap="sm" style={styles.summary}>
      <SeriesCard
        weeklyStartAt={startAt}
        subject={subject}
        description={appendLearnerNames(formatLessonTitle(subject, teacher), selectedProfiles)}
        hint={joinDetails(
          t('series.startsOn', { date: formatDate(getBangkokDate(startAt), 'dayMonth') }),
          t('request.series.weeks', { count: draft.weekCount }),
        )}
      />
      {quote &&
        subject === sourceBooking.subject &&
        quote.pricePerHourSatang !== oldPriceSatang && (
          <Notice
            tone="warning"
            icon="pricetag"
            message={t('series.newPrice', {
              oldPrice: formatBaht(oldPriceSatang),
              newPrice: formatBaht(quote.pricePerHourSatang),
            })}
          />
        )}
      <UnavailableDates lessons={[...passedOverLessons, ...(quote?.lessons.slice(1) ?? [])]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.lg },
});
