import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Subject } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface SeriesCardProps {
  weeklyStartAt: string;
  subject: Subject;
  description: string;
  hint: string;
}

export function SeriesCard({
  weeklyStartAt,
  subject,
  description,
  hint,
}: SeriesCardProps): ReactElement {
  const { formatWeeklyTime } = useFormatters();
  return (
    <Card variant="tinted">
      <AdaptiveRow illustration={<Artwork name={SUBJECT_ARTWORK[subject]} size={60} />}>
        <Text role="heading" variant="subtitle">
          {formatWeeklyTime(weeklyStartAt)}
        </Text>
        <Text color="textSecondary">{description}</Text>
        <Text variant="captionStrong" color="accentText" style={styles.hint}>
          {hint}
        </Text>
      </AdaptiveRow>
    </Card>
  );
}

export function SeriesCardSkeleton(): ReactElement {
  return <SkeletonBlock height={108} borderRadius={RADIUS.lg} />;
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.xs },
});
