import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LessonNoteDetail } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { LessonNoteContent } from './LessonNoteContent';

export function LessonNoteCard({ note }: { note: LessonNoteDetail }): ReactElement {
  const navigation = useNavigation();
  const { formatDateTime, formatLearnerNames, formatLessonTitle, joinDetails } = useFormatters();

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar user={note.teacher} size={44} />}
        title={formatLessonTitle(note.subject, note.teacher)}
        subtitle={joinDetails(
          formatLearnerNames(note.learnerProfiles),
          formatDateTime(note.lessonStartAt),
        )}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: note.bookingId })}
      />
      {/* The key resets "Show original" when the list recycles this card for another note. */}
      <LessonNoteContent key={note.bookingId} note={note} />
    </Card>
  );
}

export function LessonNoteCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonRows rowCount={1} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock />
      <SkeletonBlock width="40%" />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.sm, paddingTop: SPACING.xs },
});
