import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateDialog } from '@/components/ui/PickerDialog';
import { Row } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { countDays, type DateOverride } from '@/utils/dateOverrides';
import { addDays, type CalendarDate } from '@/utils/dates';

import { PickerField } from './PickerField';

interface OverrideDateFieldsProps {
  override: DateOverride;
  today: CalendarDate;
  onChange: (override: DateOverride) => void;
}

const MAX_DAYS_AHEAD = 365;

export function OverrideDateFields({
  override,
  today,
  onChange,
}: OverrideDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openField, setOpenField] = useState<'first' | 'last' | null>(null);
  const isRange = override.kind === 'dayOff';
  const firstLabel = t(isRange ? 'availability.dates.firstDay' : 'availability.dates.date');
  const dialogProps = {
    maxDate: addDays(today, MAX_DAYS_AHEAD),
    onClose: () => setOpenField(null),
  };

  function handleFirstDatePick(firstDate: CalendarDate): void {
    const keepsLastDate = countDays(override) > 1 && firstDate <= override.lastDate;
    onChange({ ...override, firstDate, lastDate: keepsLastDate ? override.lastDate : firstDate });
  }

  return (
    <Row gap="sm">
      <PickerField
        label={firstLabel}
        value={formatDate(override.firstDate, isRange ? 'short' : 'full')}
        onPress={() => setOpenField('first')}
      />
      {isRange && (
        <PickerField
          label={t('availability.dates.lastDay')}
          value={formatDate(override.lastDate, 'short')}
          onPress={() => setOpenField('last')}
        />
      )}
      {openField === 'first' && (
        <DateDialog
          {...dialogProps}
          title={firstLabel}
          value={override.firstDate}
          minDate={today}
          onPick={handleFirstDatePick}
        />
      )}
      {openField === 'last' && (
        <DateDialog
          {...dialogProps}
          title={t('availability.dates.lastDay')}
          value={override.lastDate}
          minDate={override.firstDate}
          onPick={(lastDate) => onChange({ ...override, lastDate })}
        />
      )}
    </Row>
  );
}
