import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherListItem } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface StatisticProps {
  value: string;
  caption: string;
  hasStar?: boolean;
  onPress?: () => void;
}

interface ProfileStatisticsProps {
  teacher: TeacherListItem;
  /** Undefined until the profile has loaded. */
  lessonCount: number | undefined;
  onShowReviews: () => void;
}

function Statistic({ value, caption, hasStar, onPress }: StatisticProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Row gap="xs">
        {hasStar && <Icon name="star" size={17} color="star" />}
        <Text variant="heading">{value}</Text>
      </Row>
      <Text variant="caption" color={onPress ? 'accentText' : 'textSecondary'}>
        {caption}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.statistic}>
        {content}
      </Touchable>
    );
  }
  return (
    <Column accessible style={styles.statistic}>
      {content}
    </Column>
  );
}

export function ProfileStatistics({
  teacher,
  lessonCount,
  onShowReviews,
}: ProfileStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatRating } = useFormatters();
  const styles = useStyles();
  const { ratingAvg, ratingCount, yearsTeaching, distanceKm } = teacher;
  const isRated = ratingCount > 0;
  return (
    <Row gap="sm" isWrapping style={styles.statistics}>
      <Row gap="sm" isWrapping style={styles.statisticPair}>
        <Statistic
          hasStar
          value={isRated ? formatRating(ratingAvg) : t('teacher.unrated')}
          caption={t('teacher.profile.reviewCount', { count: ratingCount })}
          onPress={isRated ? onShowReviews : undefined}
        />
        <Statistic
          value={t('teacher.profile.years', { count: yearsTeaching })}
          caption={t('teacher.profile.yearsCaption')}
        />
      </Row>
      <Row gap="sm" isWrapping style={styles.statisticPair}>
        <Statistic
          value={lessonCount === undefined ? '–' : formatNumber(lessonCount)}
          caption={t('teacher.profile.lessonsCaption', { count: lessonCount ?? 0 })}
        />
        {distanceKm !== null && (
          <Statistic
            value={formatDistance(distanceKm)}
            caption={t('teacher.profile.distanceCaption')}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statistics: {
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Pairs wrap together, so that no statistic is alone on its line.
  statisticPair: { flexGrow: 1, maxWidth: '100%' },
  statistic: { flexGrow: 1, alignItems: 'center' },
}));
