import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

import type { WeekDay } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { buildBlockedHours } from '@/utils/dateOverrides';
import { getBangkokDate } from '@/utils/dates';
import type { TimeWindow } from '@/utils/timeWindows';
import {
  getMinuteOfDay,
  isDayOff,
  listFreeWindows,
  positionLessons,
  splitIntoHours,
} from '@/utils/weekLayout';

import { getFrame, getOffset } from './gridMetrics';
import { LessonBlock } from './LessonBlock';
import type { WeekActions } from './weekActions';

interface DayColumnProps extends WeekActions {
  day: WeekDay;
  visibleWindow: TimeWindow;
  now: number;
}

function HatchPattern(): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
          <Path d="M0 8L8 0" stroke={colors.outline} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

export function DayColumn({
  day,
  visibleWindow,
  now,
  onBlock,
  onEditTimeOff,
}: DayColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWindow, joinDetails } = useFormatters();
  const styles = useStyles();
  const date = formatDate(day.date, 'short');
  const nowMin = getMinuteOfDay(now);
  const showsNow =
    day.date === getBangkokDate(now) &&
    visibleWindow.startMin <= nowMin &&
    nowMin <= visibleWindow.endMin;

  return (
    <View style={styles.column}>
      {day.workingWindows.map((window) => (
        <View
          key={window.startMin}
          style={[styles.window, styles.working, getFrame(window, visibleWindow)]}
        />
      ))}
      {listFreeWindows(day, now)
        .flatMap(splitIntoHours)
        .map((window) => (
          <Touchable
            key={window.startMin}
            requiresNetwork
            aria-label={t('dashboard.week.blockHours', { date, hours: formatWindow(window) })}
            onPress={() => onBlock(buildBlockedHours(day.date, window))}
            style={[styles.window, styles.working, getFrame(window, visibleWindow)]}
          />
        ))}
      {day.blockedWindows.map((window) => (
        <Touchable
          key={window.startMin}
          aria-label={joinDetails(
            t('availability.timeOff.title'),
            date,
            !isDayOff(day) && formatWindow(window),
          )}
          disabled={day.date < getBangkokDate(now)}
          onPress={() => onEditTimeOff(day.date, window)}
          style={[styles.window, styles.blocked, getFrame(window, visibleWindow)]}
        >
          <HatchPattern />
          <Text
            variant="tab"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            style={styles.label}
          >
            {t('dashboard.week.off')}
          </Text>
        </Touchable>
      ))}
      {positionLessons(day.lessons).map((position) => (
        <LessonBlock key={position.lesson.id} {...position} visibleWindow={visibleWindow} />
      ))}
      {showsNow && (
        <View testID="now-line" style={[styles.now, { top: getOffset(nowMin, visibleWindow) }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignSelf: 'stretch' },
  window: { position: 'absolute', width: '100%', overflow: 'hidden', borderRadius: SPACING.sm },
  working: { backgroundColor: colors.accentContainer },
  blocked: { backgroundColor: colors.surface },
  label: { paddingTop: 2, backgroundColor: colors.surface },
  now: {
    position: 'absolute',
    start: -2,
    end: -2,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.favourite,
  },
}));
