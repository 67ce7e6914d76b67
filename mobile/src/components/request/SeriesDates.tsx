import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuotedLesson } from '@/api/generated';
import { CellGrid } from '@/components/slots/CellGrid';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { toggleItem } from '@/utils/arrays';
import { getBangkokDate } from '@/utils/dates';
import { isWeekSkipped } from '@/utils/requestDraft';
import { getWeekStart } from '@/utils/series';

import type { RequestFieldProps } from './types';
import { UnavailableDates } from './UnavailableDates';

interface SeriesDatesProps extends Pick<RequestFieldProps, 'draft' | 'onChange'> {
  lessons: QuotedLesson[];
}

interface SeriesDateProps {
  lesson: QuotedLesson;
  isSkipped: boolean;
  onToggle: () => void;
}

function SeriesDate({ lesson, isSkipped, onToggle }: SeriesDateProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const styles = useStyles();
  const date = formatDate(getBangkokDate(lesson.startAt), 'dayMonth');
  const isIncluded = lesson.isFree && !isSkipped;
  return (
    <Touchable
      role="checkbox"
      aria-label={joinDetails(date, lesson.obstacle && t(`series.obstacles.${lesson.obstacle}`))}
      aria-checked={isIncluded}
      disabled={!lesson.isFree}
      onPress={onToggle}
      style={[styles.date, isIncluded && styles.includedDate]}
    >
      <Icon
        name={isIncluded ? 'checkmark' : 'close'}
        size={16}
        color={isIncluded ? 'accentText' : 'text'}
      />
      <Text
        variant="captionStrong"
        color={isIncluded ? 'accentText' : 'text'}
        style={!isIncluded && styles.struckOut}
      >
        {date}
      </Text>
    </Touchable>
  );
}

/** Each date of a weekly series. The learner can skip any free one but the first. */
export function SeriesDates({ draft, lessons, onChange }: SeriesDatesProps): ReactElement {
  function toggleDate(startAt: string): void {
    // The first lesson is the slot chosen above, which a request always includes.
    if (startAt === draft.startAt) return;
    onChange({ skippedWeeks: toggleItem(draft.skippedWeeks, getWeekStart(startAt)) });
  }

  return (
    <>
      <CellGrid>
        {lessons.map((lesson) => (
          <SeriesDate
            key={lesson.startAt}
            lesson={lesson}
            isSkipped={isWeekSkipped(draft, lesson.startAt)}
            onToggle={() => toggleDate(lesson.startAt)}
          />
        ))}
      </CellGrid>
      <UnavailableDates lessons={lessons.slice(1)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  date: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
  },
  includedDate: { borderColor: colors.accentContainer, backgroundColor: colors.accentContainer },
  struckOut: { textDecorationLine: 'line-through' },
}));
