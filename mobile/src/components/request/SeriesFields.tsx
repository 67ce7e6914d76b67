import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingQuote } from '@/api/generated';
import { OverlapNotice } from '@/components/booking/OverlapNotice';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { WEEK_COUNT_OPTIONS } from '@/utils/requestDraft';

import { SeriesDates } from './SeriesDates';
import type { RequestFieldProps } from './types';

interface SeriesFieldsProps extends RequestFieldProps {
  quote: BookingQuote | undefined;
}

export function SeriesFields({ draft, quote, onChange }: SeriesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isSeries = draft.weekCount > 1;
  return (
    <>
      <SectionHeader title={t('request.series.title')} />
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          {WEEK_COUNT_OPTIONS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={count > 1 ? t('request.series.weeks', { count }) : t('request.series.once')}
              isSelected={count === draft.weekCount}
              onPress={() => onChange({ weekCount: count })}
              style={styles.chip}
            />
          ))}
        </Row>
        {isSeries && (
          <Text variant="caption" color="textSecondary">
            {t(draft.startAt ? 'request.series.skipHint' : 'request.series.needsTime')}
          </Text>
        )}
        {isSeries && quote && draft.startAt !== null && (
          <>
            <SeriesDates draft={draft} lessons={quote.lessons} onChange={onChange} />
            <OverlapNotice overlaps={quote.overlaps} />
          </>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the four chips on one line of a 360-point phone.
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
