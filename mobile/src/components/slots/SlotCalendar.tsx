import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SlotDay } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { DateDialog } from '@/components/ui/PickerDialog';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { type CalendarDate, isDeviceOnBangkokTime } from '@/utils/dates';

import { SlotDayStrip } from './SlotDayStrip';

interface SlotCalendarProps {
  days: SlotDay[];
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  /** The starts of `selectedDate`. */
  children: ReactElement;
}

function TimeZoneNote(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (isDeviceOnBangkokTime(now)) return null;
  return (
    <Row gap="xs" style={styles.timeZoneNote}>
      <Icon name="globe-outline" size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.timeZoneText}>
        {t('request.slots.bangkokTime')}
      </Text>
    </Row>
  );
}

export function SlotCalendar({
  days,
  selectedDate,
  onSelectDate,
  children,
}: SlotCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [visibleDates, setVisibleDates] = useState<CalendarDate[]>([]);
  const [firstVisibleDate = selectedDate] = visibleDates;
  const labelDate = visibleDates.includes(selectedDate) ? selectedDate : firstVisibleDate;

  return (
    <Column>
      <SectionHeader
        title={formatDate(labelDate, 'monthYear')}
        action={
          <IconButton
            icon="calendar-outline"
            color="accentText"
            label={t('request.slots.chooseDate')}
            onPress={() => setIsDialogOpen(true)}
            style={styles.calendarButton}
          />
        }
      />
      <SlotDayStrip
        days={days}
        selectedDate={selectedDate}
        onSelect={onSelectDate}
        onVisibleDatesChange={setVisibleDates}
      />
      <SectionHeader title={t('request.slots.freeTimes')} action={<TimeZoneNote />} />
      {children}
      {isDialogOpen && (
        <DateDialog
          title={t('request.slots.chooseDate')}
          value={selectedDate}
          minDate={days.at(0)?.date ?? selectedDate}
          maxDate={days.at(-1)?.date ?? selectedDate}
          onPick={onSelectDate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  calendarButton: { marginEnd: -SPACING.sm },
  timeZoneNote: { maxWidth: '60%' },
  timeZoneText: { flexShrink: 1 },
});
