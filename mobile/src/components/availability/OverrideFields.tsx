import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateDialog } from '@/components/ui/PickerDialog';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { countDays, type DateOverride, OVERRIDE_KINDS } from '@/utils/dateOverrides';
import { addDays, getBangkokDate } from '@/utils/dates';

import { DateRangeCalendar } from './DateRangeCalendar';
import { PickerField } from './PickerField';
import { WindowFields } from './WindowFields';

interface OverrideFieldsProps {
  override: DateOverride;
  onChange: (override: DateOverride) => void;
}

const MAX_DAYS_AHEAD = 365;

export function OverrideFields({ override, onChange }: OverrideFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, joinDetails } = useFormatters();
  const today = getBangkokDate(useNow());
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);
  const dateLimits = { minDate: today, maxDate: addDays(today, MAX_DAYS_AHEAD) };
  const dayCount = countDays(override);

  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping style={styles.kinds}>
        {OVERRIDE_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`availability.dates.kinds.${kind}`)}
            isSelected={kind === override.kind}
            onPress={() => onChange({ ...override, kind })}
            style={styles.kind}
          />
        ))}
      </Row>
      {override.kind === 'dayOff' ? (
        <>
          <DateRangeCalendar
            {...dateLimits}
            range={override}
            onChange={(range) => onChange({ ...override, ...range })}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {dayCount > 1
              ? joinDetails(
                  formatDateRange(override.firstDate, override.lastDate, 'short'),
                  t('availability.dates.daysOff', { count: dayCount }),
                )
              : t('availability.dates.rangeHint')}
          </Text>
        </>
      ) : (
        <>
          <Row>
            <PickerField
              label={t('availability.dates.date')}
              value={formatDate(override.firstDate, 'full')}
              onPress={() => setIsDateDialogOpen(true)}
            />
          </Row>
          <WindowFields
            window={override.window}
            onChange={(window) => onChange({ ...override, window })}
          />
        </>
      )}
      {isDateDialogOpen && (
        <DateDialog
          {...dateLimits}
          title={t('availability.dates.date')}
          value={override.firstDate}
          onPick={(date) => onChange({ ...override, firstDate: date, lastDate: date })}
          onClose={() => setIsDateDialogOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  kinds: { marginVertical: SPACING.sm },
  kind: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
