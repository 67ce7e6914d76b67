import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { replaceSearchFilters, useSearchFilters } from '@/store/searchFilters';
import { DEFAULT_FILTERS, type SearchFilters } from '@/utils/searchFilters';

import { DistanceSlider } from './DistanceSlider';
import { PriceFilter } from './PriceFilter';

const RATING_OPTIONS = [3, 4, 4.5, 5];

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const appliedFilters = useSearchFilters();
  const [draft, setDraft] = useState(appliedFilters);

  function updateDraft(change: Partial<SearchFilters>): void {
    setDraft((previous) => ({ ...previous, ...change }));
  }

  function applyDraft(): void {
    replaceSearchFilters(draft);
    onClose();
  }

  const footer = (
    <Row gap="md">
      <Button
        variant="secondary"
        label={t('search.filters.clear')}
        onPress={() => setDraft(DEFAULT_FILTERS)}
      />
      <Column isFlexible>
        <Button label={t('search.filters.apply')} onPress={applyDraft} />
      </Column>
    </Row>
  );

  return (
    <Sheet title={t('search.filters.title')} footer={footer} onClose={onClose}>
      <DistanceSlider value={draft.radiusKm} onChange={(radiusKm) => updateDraft({ radiusKm })} />
      <PriceFilter value={draft} onChange={updateDraft} />

      <SectionHeader title={t('search.filters.rating')} />
      <Row role="radiogroup" aria-label={t('search.filters.rating')} gap="sm" isWrapping>
        <Chip
          role="radio"
          label={t('search.filters.anyRating')}
          isSelected={draft.minRating === undefined}
          onPress={() => updateDraft({ minRating: undefined })}
          style={styles.ratingChip}
        />
        {RATING_OPTIONS.map((minRating) => (
          <Chip
            key={minRating}
            role="radio"
            label={formatNumber(minRating)}
            aria-label={t('search.filters.ratingAndAbove', { rating: formatNumber(minRating) })}
            leading={<Icon name="star" size={15} color="star" />}
            isSelected={draft.minRating === minRating}
            onPress={() => updateDraft({ minRating })}
            style={styles.ratingChip}
          />
        ))}
      </Row>

      <SectionHeader title={t('search.filters.language')} />
      <Row gap="sm" isWrapping>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={NATIVE_LANGUAGE_NAMES[language]}
            isSelected={draft.language === language}
            onPress={() =>
              updateDraft({ language: draft.language === language ? undefined : language })
            }
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ratingChip: {
    flexGrow: 1,
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
