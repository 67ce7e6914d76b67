import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { translateErrorCode } from '@/api/errors';
import type { BookingQuote } from '@/api/generated';
import { OverlapNotice } from '@/components/booking/OverlapNotice';
import { SlotPicker } from '@/components/slots/SlotPicker';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { DURATION_MINUTES_RANGE } from '@/utils/requestDraft';

import type { RequestFieldProps } from './types';

interface TimeFieldsProps extends RequestFieldProps {
  quoteQuery: UseQueryResult<BookingQuote>;
  /** The request could not be sent with this time. */
  isInvalid: boolean;
}

export function TimeFields({
  teacher,
  draft,
  quoteQuery,
  isInvalid,
  onChange,
}: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const quote = quoteQuery.isPlaceholderData ? undefined : quoteQuery.data;

  function getError(): string | undefined {
    if (quote?.startObstacle) return translateErrorCode(quote.startObstacle, t);
    if (!isInvalid) return undefined;
    return t(draft.startAt ? 'errors.slot_taken' : 'request.slots.required');
  }

  return (
    <>
      <FieldError message={getError()} />
      <SlotPicker
        teacherId={teacher.id}
        durationMin={draft.durationMin}
        value={draft.startAt}
        onChange={(startAt) => onChange({ startAt })}
        onUnavailable={() => void quoteQuery.refetch()}
      />
      <Column style={styles.belowPicker}>
        {quote && draft.weekCount === 1 && <OverlapNotice overlaps={quote.overlaps} />}
        <ListRow
          icon="time-outline"
          title={t('request.duration')}
          trailing={
            <Stepper
              {...DURATION_MINUTES_RANGE}
              label={t('request.duration')}
              value={draft.durationMin}
              formatValue={formatDuration}
              onChange={(durationMin) => onChange({ durationMin })}
            />
          }
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  belowPicker: { marginTop: SPACING.md },
});
