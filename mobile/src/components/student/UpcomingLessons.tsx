import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { Chevron } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { getBangkokDate } from '@/utils/dates';

function UpcomingLessonRow({ lesson }: { lesson: BookingListItem }): ReactElement {
  const { formatDate, formatTimeRange } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const date = getBangkokDate(lesson.startAt);

  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: lesson.id })}
      style={styles.row}
    >
      <Column style={styles.date}>
        <Text variant="tab" color="textSecondary">
          {formatDate(date, 'month')}
        </Text>
        <Text variant="heading">{formatDate(date, 'day')}</Text>
      </Column>
      <Row gap="xs" isFlexible isWrapping style={styles.details}>
        <Text variant="bodyStrong">
          {`${formatDate(date, 'weekday')} ${formatTimeRange(lesson.startAt, lesson.durationMin)}`}
        </Text>
        <BookingStatusBadge booking={lesson} />
      </Row>
      <Chevron />
    </Touchable>
  );
}

export function UpcomingLessons({ lessons }: { lessons: BookingListItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('students.comingUp')} />
      {lessons.length === 0 && <Text color="textSecondary">{t('students.nothingBooked')}</Text>}
      {lessons.map((lesson) => (
        <UpcomingLessonRow key={lesson.id} lesson={lesson} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  date: {
    alignItems: 'center',
    minWidth: 48,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  details: { justifyContent: 'space-between' },
}));
