import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface RatingTextProps {
  ratingAvg: number;
  ratingCount: number;
  /** Continues the line: "★ 4.9 (128) · 1.2 km". */
  details?: string;
}

export function RatingText({ ratingAvg, ratingCount, details }: RatingTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormatters();
  const isRated = ratingCount > 0;
  const rating = formatRating(ratingAvg);
  return (
    <Row gap="xs">
      <Icon name="star" size={14} color="star" />
      <Text
        variant="captionStrong"
        aria-label={
          isRated ? t('teacher.ratingSummary', { rating, count: ratingCount }) : undefined
        }
      >
        {isRated ? rating : t('teacher.unrated')}
      </Text>
      {isRated && (
        <Text aria-hidden variant="caption" color="textSecondary">
          ({formatNumber(ratingCount)})
        </Text>
      )}
      {details ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
          {`· ${details}`}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
});
