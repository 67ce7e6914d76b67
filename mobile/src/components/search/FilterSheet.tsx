import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { replaceSearchFilters, useSearchFilters } from '@/store/searchFilters';
import { DEFAULT_FILTERS, type SearchFilters } from '@/utils/searchFilters';

import { AgeGroupFilter } from './AgeGroupFilter';
import { DistanceSlider } from './DistanceSlider';
import { LanguageFilter } from './LanguageFilter';
import { PriceFilter } from './PriceFilter';
import { RatingFilter } from './RatingFilter';
import { TimeFilter } from './TimeFilter';

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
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
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('search.filters.clear')}
        onPress={() => setDraft(DEFAULT_FILTERS)}
      />
      <Button label={t('search.filters.apply')} onPress={applyDraft} />
    </ButtonRow>
  );

  return (
    <Sheet title={t('search.filters.title')} footer={footer} onClose={onClose}>
      <TimeFilter value={draft} onChange={updateDraft} />
      <AgeGroupFilter value={draft.ageGroup} onChange={(ageGroup) => updateDraft({ ageGroup })} />
      <DistanceSlider value={draft.radiusKm} onChange={(radiusKm) => updateDraft({ radiusKm })} />
      <PriceFilter value={draft} onChange={updateDraft} />
      <RatingFilter value={draft.minRating} onChange={(minRating) => updateDraft({ minRating })} />
      <LanguageFilter
        value={draft.language ?? []}
        onChange={(language) => updateDraft({ language })}
      />
    </Sheet>
  );
}
