import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';

import type { WeekDay } from '@/api/generated';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { buildDayOff } from '@/utils/dateOverrides';
import { type CalendarDate, getBangkokDate, parseCalendarDate } from '@/utils/dates';
import { MINUTES_PER_HOUR } from '@/utils/timeWindows';
import { getVisibleWindow, splitIntoHours } from '@/utils/weekLayout';
import { WEEKDAYS } from '@/utils/weeklyHours';

import { DayColumn } from './DayColumn';
import { HOUR_HEIGHT } from './gridMetrics';
import type { WeekActions } from './weekActions';

interface WeekGridProps extends WeekActions, Pick<ScrollViewProps, 'refreshControl'> {
  days: WeekDay[];
  now: number;
}

interface DayHeadingProps extends Pick<WeekActions, 'onBlock'> {
  date: CalendarDate;
  today: CalendarDate;
}

function DayHeading({ date, today, onBlock }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const styles = useStyles();
  const content = (
    <>
      <Text variant="tab" color="textSecondary" numberOfLines={1}>
        {formatDate(date, 'weekday')}
      </Text>
      <View style={[styles.dayNumber, date === today && styles.today]}>
        <Text variant="bodyStrong" color={date === today ? 'background' : 'text'}>
          {parseCalendarDate(date).date()}
        </Text>
      </View>
    </>
  );

  if (date < today) return <View style={styles.heading}>{content}</View>;
  return (
    <Touchable
      aria-label={joinDetails(formatDate(date, 'long'), t('availability.timeOff.take'))}
      onPress={() => onBlock(buildDayOff(date))}
      style={styles.heading}
    >
      {content}
    </Touchable>
  );
}

export function WeekGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.skeleton}>
      {WEEKDAYS.map((weekday) => (
        <Column key={weekday} gap="lg" isFlexible>
          <SkeletonBlock height={32} borderRadius={SPACING.sm} />
          <SkeletonBlock height={8 * HOUR_HEIGHT} borderRadius={SPACING.sm} />
        </Column>
      ))}
    </Row>
  );
}

export function WeekGrid({ days, now, refreshControl, ...actions }: WeekGridProps): ReactElement {
  const styles = useStyles();
  const visibleWindow = getVisibleWindow(days);
  const today = getBangkokDate(now);

  return (
    <>
      <Row style={[styles.columns, styles.headings]}>
        <View style={styles.hours} />
        {days.map(({ date }) => (
          <DayHeading key={date} date={date} today={today} onBlock={actions.onBlock} />
        ))}
      </Row>
      <ScrollContent refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <Row style={styles.columns}>
          <Column style={styles.hours}>
            {splitIntoHours(visibleWindow).map(({ startMin }) => (
              <Text
                key={startMin}
                variant="tab"
                color="textSecondary"
                isCentered
                style={styles.hour}
              >
                {String(startMin / MINUTES_PER_HOUR).padStart(2, '0')}
              </Text>
            ))}
          </Column>
          {days.map((day) => (
            <DayColumn
              key={day.date}
              day={day}
              visibleWindow={visibleWindow}
              now={now}
              {...actions}
            />
          ))}
        </Row>
      </ScrollContent>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { gap: 2, paddingHorizontal: SPACING.xs },
  headings: {
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { flex: 1, alignItems: 'center' },
  dayNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  today: { backgroundColor: colors.text },
  content: { paddingHorizontal: 0, paddingTop: SPACING.sm },
  hours: { width: 26 },
  hour: { height: HOUR_HEIGHT, fontWeight: '400' },
  skeleton: { marginTop: SPACING.lg },
}));
