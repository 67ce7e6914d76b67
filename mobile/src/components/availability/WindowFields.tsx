import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { TimeDialog } from '@/components/ui/PickerDialog';
import { Column, Row } from '@/components/ui/Stack';
import {
  formatMinuteOfDay,
  isValidWindow,
  MINUTES_PER_DAY,
  type TimeWindow,
} from '@/utils/timeWindows';

import { PickerField } from './PickerField';

interface WindowFieldsProps {
  window: TimeWindow;
  trailing?: ReactNode;
  onChange: (window: TimeWindow) => void;
}

export function WindowFields({ window, trailing, onChange }: WindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<'start' | 'end' | null>(null);
  const start = formatMinuteOfDay(window.startMin);
  const isInvalid = !isValidWindow(window);

  function handleEndPick(minuteOfDay: number): void {
    // A clock has no 24:00, so midnight as an end means the end of the day.
    onChange({ ...window, endMin: minuteOfDay === 0 ? MINUTES_PER_DAY : minuteOfDay });
  }

  return (
    <Column>
      <Row gap="sm" isWrapping>
        <PickerField
          label={t('availability.window.start')}
          value={start}
          onPress={() => setOpenField('start')}
        />
        <PickerField
          label={t('availability.window.end')}
          value={formatMinuteOfDay(window.endMin)}
          isInvalid={isInvalid}
          onPress={() => setOpenField('end')}
        />
        {trailing}
      </Row>
      {isInvalid && <FieldError message={t('availability.window.endBeforeStart', { start })} />}
      {openField === 'start' && (
        <TimeDialog
          title={t('availability.window.start')}
          value={window.startMin}
          onPick={(startMin) => onChange({ ...window, startMin })}
          onClose={() => setOpenField(null)}
        />
      )}
      {openField === 'end' && (
        <TimeDialog
          title={t('availability.window.end')}
          value={window.endMin}
          onPick={handleEndPick}
          onClose={() => setOpenField(null)}
        />
      )}
    </Column>
  );
}
