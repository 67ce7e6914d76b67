import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { useIsOffline } from '@/store/connectivity';
import { appendWindow, type TimeWindow } from '@/utils/timeWindows';
import { getWeekdayDate } from '@/utils/weeklyHours';

interface WeekdayRowProps {
  weekday: number;
  windows: TimeWindow[];
  onToggle: (isOn: boolean) => void;
  /** Opens the day's editor with these windows. */
  onEdit: (windows: TimeWindow[]) => void;
}

export function WeekdayRow({ weekday, windows, onToggle, onEdit }: WeekdayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWindow } = useFormatters();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const name = formatDate(getWeekdayDate(weekday), 'longWeekday');
  const isTeaching = windows.length > 0;

  return (
    <Row gap="md" style={styles.row}>
      <AdaptiveRow
        isFlexible
        gap="sm"
        leading={
          <Row gap="md">
            <Switch label={name} isOn={isTeaching} disabled={isOffline} onChange={onToggle} />
            <Text aria-hidden variant="bodyStrong" style={styles.name}>
              {formatDate(getWeekdayDate(weekday), 'weekday')}
            </Text>
          </Row>
        }
      >
        <Row isFlexible isWrapping style={styles.windows}>
          {!isTeaching && <Text color="textSecondary">{t('availability.weekly.notTeaching')}</Text>}
          {windows.map(formatWindow).map((hours, index) => (
            <Touchable
              key={index}
              requiresNetwork
              aria-label={t('availability.weekly.editHours', { weekday: name, hours })}
              onPress={() => onEdit(windows)}
              style={styles.windowButton}
            >
              <View style={styles.windowPill}>
                <Text variant="control" color="accentText">
                  {hours}
                </Text>
              </View>
            </Touchable>
          ))}
        </Row>
      </AdaptiveRow>
      <IconButton
        icon="add-circle-outline"
        color="textSecondary"
        requiresNetwork
        label={t('availability.weekly.addHoursOn', { weekday: name })}
        onPress={() => onEdit(appendWindow(windows))}
        style={styles.addButton}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  name: { minWidth: MIN_TOUCH_SIZE },
  windows: { columnGap: SPACING.xs },
  windowButton: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  windowPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    marginVertical: 2,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accentContainer,
  },
  addButton: { marginEnd: -SPACING.sm },
}));
