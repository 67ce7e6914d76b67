import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingListItem } from '@/api/generated';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { DatedRow } from '@/components/booking/DatedRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getBangkokDate } from '@/utils/dates';

function UpcomingLessonRow({ lesson }: { lesson: BookingListItem }): ReactElement {
  const { formatDate, formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const date = getBangkokDate(lesson.startAt);

  return (
    <DatedRow
      date={date}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: lesson.id })}
    >
      <Row gap="xs" isFlexible isWrapping style={styles.details}>
        <Text variant="bodyStrong">
          {`${formatDate(date, 'weekday')} ${formatTimeRange(lesson.startAt, lesson.durationMin)}`}
        </Text>
        <BookingStatusBadge booking={lesson} />
      </Row>
    </DatedRow>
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

const styles = StyleSheet.create({
  details: { justifyContent: 'space-between' },
});
