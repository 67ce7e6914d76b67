import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeacherWeek } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { addDays, type CalendarDate, DAYS_PER_WEEK } from '@/utils/dates';

interface WeekHeaderProps {
  weekStart: CalendarDate;
  week: TeacherWeek | undefined;
  onMove: (weekCount: number) => void;
  onToday: () => void;
}

export function WeekHeader({ weekStart, week, onMove, onToday }: WeekHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const lessons = week?.days.flatMap((day) => day.lessons);
  const lessonCount = lessons?.filter(({ status }) => status !== 'requested').length;

  return (
    <Row isWrapping style={styles.header}>
      <Column style={styles.titles}>
        <Text role="heading" variant="bodyStrong" aria-live="polite">
          {formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1), 'dayMonth')}
        </Text>
        {lessonCount !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('dashboard.week.lessonCount', { count: lessonCount })}
          </Text>
        )}
      </Column>
      <Row>
        <Button variant="link" isCompact label={t('common.dates.today')} onPress={onToday} />
        <IconButton
          icon="chevron-back"
          isRepeatable
          label={t('dashboard.week.previous')}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="chevron-forward"
          isRepeatable
          label={t('dashboard.week.next')}
          onPress={() => onMove(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.sm,
  },
  titles: { alignSelf: 'flex-start', maxWidth: '100%' },
});
