import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionLabel';
import { type SliderThumbProps, SliderTrack } from '@/components/ui/SliderTrack';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { SATANG_PER_BAHT } from '@/utils/amounts';
import type { SearchFilters } from '@/utils/searchFilters';

type PriceRange = Pick<SearchFilters, 'minPriceSatang' | 'maxPriceSatang'>;

interface PriceFilterProps {
  value: PriceRange;
  /** Receives only the bound that changed. */
  onChange: (change: PriceRange) => void;
}

const STEP_SATANG = 50 * SATANG_PER_BAHT;
const TRACK_END_SATANG = 2000 * SATANG_PER_BAHT;

/** A thumb at its end of the track sets no bound. */
export function PriceFilter({ value, onChange }: PriceFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const { minPriceSatang = 0, maxPriceSatang = TRACK_END_SATANG } = value;

  function formatMaxPrice(amountSatang: number): string {
    const price = formatBaht(amountSatang);
    return amountSatang < TRACK_END_SATANG ? price : t('search.filters.priceAndAbove', { price });
  }

  const lowerThumb: SliderThumbProps = {
    label: t('search.filters.minPrice'),
    value: minPriceSatang,
    min: 0,
    max: maxPriceSatang - STEP_SATANG,
    step: STEP_SATANG,
    formatValue: formatBaht,
    onChange: (amount) => onChange({ minPriceSatang: amount > 0 ? amount : undefined }),
  };
  const upperThumb: SliderThumbProps = {
    label: t('search.filters.maxPrice'),
    value: maxPriceSatang,
    min: minPriceSatang + STEP_SATANG,
    max: TRACK_END_SATANG,
    step: STEP_SATANG,
    formatValue: formatMaxPrice,
    onChange: (amount) =>
      onChange({ maxPriceSatang: amount < TRACK_END_SATANG ? amount : undefined }),
  };

  return (
    <>
      <SectionHeader title={t('search.filters.price')} />
      <SliderTrack
        min={0}
        max={TRACK_END_SATANG}
        step={STEP_SATANG}
        thumbs={[lowerThumb, upperThumb]}
      />
      <Row gap="sm" isWrapping>
        <View style={styles.stepper}>
          <Stepper variant="pill" {...lowerThumb} />
        </View>
        <View style={styles.stepper}>
          <Stepper variant="pill" {...upperThumb} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, minWidth: '46%' },
});
