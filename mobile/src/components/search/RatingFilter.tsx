import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface RatingFilterProps {
  value: number | undefined;
  onChange: (minRating: number | undefined) => void;
}

const RATING_OPTIONS = [3, 4, 4.5, 5];

export function RatingFilter({ value, onChange }: RatingFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <SectionHeader title={t('search.filters.rating')} />
      <Row role="radiogroup" aria-label={t('search.filters.rating')} gap="sm" isWrapping>
        <Chip
          role="radio"
          label={t('search.filters.anyRating')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
          style={styles.chip}
        />
        {RATING_OPTIONS.map((minRating) => (
          <Chip
            key={minRating}
            role="radio"
            label={formatNumber(minRating)}
            aria-label={t('search.filters.ratingAndAbove', { rating: formatNumber(minRating) })}
            leading={<Icon name="star" size={15} color="star" />}
            isSelected={value === minRating}
            onPress={() => onChange(minRating)}
            style={styles.chip}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
