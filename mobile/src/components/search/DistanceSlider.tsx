import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider } from '@/components/ui/Slider';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { MAX_SEARCH_RADIUS_KM, MIN_SEARCH_RADIUS_KM } from '@/utils/searchFilters';

interface DistanceSliderProps {
  value: number;
  onChange: (radiusKm: number) => void;
}

export function DistanceSlider(sliderProps: DistanceSliderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <Slider
      label={t('search.filters.distance')}
      min={MIN_SEARCH_RADIUS_KM}
      max={MAX_SEARCH_RADIUS_KM}
      formatValue={formatDistance}
      {...sliderProps}
    />
  );
}
