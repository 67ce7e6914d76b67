import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import type { WeekDay } from '@/api/generated';
import { LessonRow } from '@/components/dashboard/LessonRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { buildDayOff } from '@/utils/dateOverrides';
import { getBangkokDate } from '@/utils/dates';
import { isDayOff } from '@/utils/weekLayout';

import type { WeekActions } from './weekActions';

interface WeekListProps extends WeekActions, Pick<ScrollViewProps, 'refreshControl'> {
  days: WeekDay[];
  now: number;
}

interface DaySectionProps extends WeekActions {
  day: WeekDay;
  now: number;
}

function DaySection({ day, now, onBlock, onEditTimeOff }: DaySectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDayHeading, formatWindow, joinDetails } = useFormatters();
  const hours = day.workingWindows.map(formatWindow).join(t('common.listSeparator'));

  return (
    <Column>
      <SectionHeader title={formatDayHeading(day.date, now)} />
      {!isDayOff(day) && (
        <Text variant="caption" color="textSecondary">
          {hours
            ? t('dashboard.week.workingHours', { hours })
            : t('availability.weekly.notTeaching')}
        </Text>
      )}
      {day.blockedWindows.map((window) => (
        <ListRow
          key={window.startMin}
          icon="moon-outline"
          title={t(`availability.dates.kinds.${isDayOff(day) ? 'dayOff' : 'blockedHours'}`)}
          subtitle={isDayOff(day) ? undefined : formatWindow(window)}
          onPress={
            day.date < getBangkokDate(now) ? undefined : () => onEditTimeOff(day.date, window)
          }
        />
      ))}
      {day.lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} now={now} />
      ))}
      {hours !== '' && day.date >= getBangkokDate(now) && (
        <Row>
          <Button
            variant="link"
            isCompact
            requiresNetwork
            label={t('availability.timeOff.take')}
            aria-label={joinDetails(formatDate(day.date, 'long'), t('availability.timeOff.take'))}
            onPress={() => onBlock(buildDayOff(day.date))}
          />
        </Row>
      )}
    </Column>
  );
}

/** The week by day, for large text and for screen readers. */
export function WeekList({ days, refreshControl, ...dayProps }: WeekListProps): ReactElement {
  return (
    <ScrollContent refreshControl={refreshControl}>
      {days.map((day) => (
        <DaySection key={day.date} day={day} {...dayProps} />
      ))}
    </ScrollContent>
  );
}
