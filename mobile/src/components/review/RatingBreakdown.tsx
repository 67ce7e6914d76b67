import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeacherDetail } from '@/api/generated';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { STAR_COUNTS, Stars } from './Stars';

const HIGHEST_FIRST = [...STAR_COUNTS].reverse();

/** The heading of the reviews, with their average and the share of each rating. */
export function RatingBreakdown({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRating, joinDetails } = useFormatters();
  const styles = useStyles();
  const { ratingAvg, ratingCount, starCounts } = teacher;
  if (ratingCount === 0) return <SectionHeader title={t('teacher.profile.reviews')} />;

  return (
    <>
      <SectionHeader title={t('teacher.profile.reviewCount', { count: ratingCount })} />
      <Row gap="xl" style={styles.breakdown}>
        <Column style={styles.average}>
          <Text variant="display">{formatRating(ratingAvg)}</Text>
          <View aria-hidden>
            <Stars value={Math.round(ratingAvg)} />
          </View>
        </Column>
        <Column isFlexible>
          {HIGHEST_FIRST.map((stars) => {
            const count = starCounts[stars - 1] ?? 0;
            const label = joinDetails(
              t('review.stars', { count: stars }),
              t('teacher.profile.reviewCount', { count }),
            );
            return (
              <Row key={stars} accessible role="img" aria-label={label} gap="sm">
                <Text variant="tab" color="textSecondary" style={styles.stars}>
                  {formatNumber(stars)}
                </Text>
                <Row isFlexible style={styles.track}>
                  <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
                </Row>
              </Row>
            );
          })}
        </Column>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  breakdown: { paddingBottom: SPACING.sm },
  average: { alignItems: 'center' },
  stars: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.text },
}));
