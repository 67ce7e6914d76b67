import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LearnerProfileItem, Subject } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface SeriesCardProps {
  weeklyStartAt: string;
  subject: Subject;
  otherUser: { name: string };
  learnerProfiles: LearnerProfileItem[];
  hint: string;
}

export function SeriesCard({
  weeklyStartAt,
  subject,
  otherUser,
  learnerProfiles,
  hint,
}: SeriesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLearnerNames, formatLessonTitle, formatWeeklyTime } = useFormatters();
  const lesson = formatLessonTitle(subject, otherUser);
  const names = formatLearnerNames(learnerProfiles);
  return (
    <Card variant="tinted" style={styles.card}>
      <Column isFlexible>
        <Text role="heading" variant="subtitle">
          {formatWeeklyTime(weeklyStartAt)}
        </Text>
        <Text color="textSecondary">
          {names ? t('series.lessonFor', { lesson, names }) : lesson}
        </Text>
        <Text variant="captionStrong" color="accentText" style={styles.hint}>
          {hint}
        </Text>
      </Column>
      <Artwork name={SUBJECT_ARTWORK[subject]} size={60} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  hint: { marginTop: SPACING.xs },
});
