import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { toggleItem } from '@/utils/arrays';
import { appendWindow, isValidWindow, type TimeWindow } from '@/utils/timeWindows';
import { getWeekdayDate, WEEKDAYS } from '@/utils/weeklyHours';

import { ShortWindowNotice } from './ShortWindowNotice';
import { WindowFields } from './WindowFields';

export interface WeekdayHours {
  weekday: number;
  windows: TimeWindow[];
}

interface WeekdaySheetProps {
  initialHours: WeekdayHours;
  onSave: (weekdays: number[], windows: TimeWindow[]) => void;
  onClose: () => void;
}

export function WeekdaySheet({ initialHours, onSave, onClose }: WeekdaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWindow } = useFormatters();
  const [windows, setWindows] = useState(initialHours.windows);
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== initialHours.weekday);

  function replaceWindow(oldWindow: TimeWindow, newWindow: TimeWindow): void {
    setWindows(windows.map((window) => (window === oldWindow ? newWindow : window)));
  }

  return (
    <Sheet
      title={formatDate(getWeekdayDate(initialHours.weekday), 'longWeekday')}
      subtitle={t('availability.lessonsFirst')}
      hasUnsavedChanges={windows !== initialHours.windows || targetWeekdays.length > 0}
      footer={
        <Button
          requiresNetwork
          label={t('common.actions.save')}
          disabled={!windows.every(isValidWindow)}
          onPress={() => onSave([initialHours.weekday, ...targetWeekdays], windows)}
        />
      }
      onClose={onClose}
    >
      <Column gap="sm" style={styles.section}>
        {windows.length === 0 && (
          <Notice
            tone="neutral"
            icon="moon-outline"
            message={t('availability.weekly.notTeaching')}
          />
        )}
        {windows.map((window, index) => (
          <WindowFields
            key={index}
            window={window}
            onChange={(newWindow) => replaceWindow(window, newWindow)}
            trailing={
              <IconButton
                icon="trash-outline"
                color="textSecondary"
                label={t('availability.window.remove', { hours: formatWindow(window) })}
                onPress={() => setWindows(windows.filter((other) => other !== window))}
              />
            }
          />
        ))}
        <ShortWindowNotice windows={windows} />
        <Row>
          <Button
            variant="link"
            icon="add"
            label={t('availability.weekly.addHours')}
            onPress={() => setWindows(appendWindow(windows))}
          />
        </Row>
      </Column>
      <Column gap="sm" style={styles.section}>
        <SectionLabel role="heading" text={t('availability.weekly.copyTo')} />
        <Row isWrapping style={styles.weekdayChips}>
          {otherWeekdays.map((weekday) => (
            <Chip
              key={weekday}
              label={formatDate(getWeekdayDate(weekday), 'weekday')}
              aria-label={formatDate(getWeekdayDate(weekday), 'longWeekday')}
              isSelected={targetWeekdays.includes(weekday)}
              onPress={() => setTargetWeekdays(toggleItem(targetWeekdays, weekday))}
              style={styles.weekdayChip}
            />
          ))}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('availability.weekly.copyHint')}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  weekdayChips: { justifyContent: 'space-between', rowGap: SPACING.sm },
  weekdayChip: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
});
