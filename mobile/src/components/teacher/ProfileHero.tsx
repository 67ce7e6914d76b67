import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeacherDetail } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatLanguages } from '@/utils/teachers';

interface StatisticProps {
  value: string;
  caption: string;
  hasStar?: boolean;
}

const AVATAR_SIZE = 104;

function Statistic({ value, caption, hasStar }: StatisticProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible style={styles.statistic}>
      <Row gap="xs">
        {hasStar && <Icon name="star" size={17} color="star" />}
        <Text variant="heading">{value}</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Column>
  );
}

export function ProfileHero({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatRating, getDisplayName, joinDetails } =
    useFormatters();
  const styles = useStyles();
  const { ratingAvg, ratingCount, yearsTeaching, completedLessonCount, distanceKm } = teacher;
  return (
    <Column style={styles.hero}>
      <View style={styles.banner} />
      <View style={styles.avatarRing}>
        <Avatar user={teacher} size={AVATAR_SIZE} />
      </View>
      <Row gap="xs" style={styles.nameRow}>
        <Text role="heading" variant="title" isCentered style={styles.name}>
          {getDisplayName(teacher)}
        </Text>
        <Icon name="checkmark-circle" color="accentText" />
      </Row>
      <Text variant="caption" color="textSecondary" isCentered>
        {joinDetails(
          t('teacher.profile.idChecked'),
          t('teacher.profile.languages', { languages: formatLanguages(teacher, t) }),
        )}
      </Text>
      <Row gap="sm" isWrapping style={styles.statistics}>
        <Row gap="sm" isWrapping style={styles.statisticPair}>
          <Statistic
            hasStar
            value={ratingCount > 0 ? formatRating(ratingAvg) : t('teacher.unrated')}
            caption={t('teacher.profile.reviewCount', { count: ratingCount })}
          />
          <Statistic
            value={t('teacher.profile.years', { count: yearsTeaching })}
            caption={t('teacher.profile.yearsCaption')}
          />
        </Row>
        <Row gap="sm" isWrapping style={styles.statisticPair}>
          <Statistic
            value={formatNumber(completedLessonCount)}
            caption={t('teacher.profile.lessonsCaption', { count: completedLessonCount })}
          />
          {distanceKm !== null && (
            <Statistic
              value={formatDistance(distanceKm)}
              caption={t('teacher.profile.distanceCaption')}
            />
          )}
        </Row>
      </Row>
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Column gap="lg" style={styles.hero}>
        <View style={styles.banner} />
        <View style={styles.avatarRing}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
        </View>
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock width="65%" />
        <SkeletonBlock height={48} borderRadius={RADIUS.md} />
        <SkeletonBlock height={112} borderRadius={RADIUS.md} />
      </Column>
      <SkeletonRows rowCount={3} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { alignItems: 'center' },
  banner: {
    position: 'absolute',
    start: -SPACING.gutter,
    end: -SPACING.gutter,
    height: AVATAR_SIZE / 2,
    backgroundColor: colors.accentContainer,
  },
  avatarRing: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  nameRow: { maxWidth: '100%' },
  name: { flexShrink: 1 },
  statistics: {
    alignSelf: 'stretch',
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Pairs wrap together, so that no statistic is alone on its line.
  statisticPair: { flexGrow: 1, maxWidth: '100%' },
  statistic: { flexGrow: 1, alignItems: 'center' },
}));
