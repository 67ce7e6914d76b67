import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuotedLesson } from '@/api/generated';
import { CellGrid } from '@/components/slots/CellGrid';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { toggleItem } from '@/utils/arrays';
import { getBangkokDate } from '@/utils/dates';
import { DEFAULT_WEEK_COUNT, WEEK_COUNT_RANGE } from '@/utils/requestDraft';

import type { RequestFieldProps } from './types';

interface SeriesFieldsProps extends RequestFieldProps {
  lessons: QuotedLesson[];
}

interface SeriesDateProps {
  lesson: QuotedLesson;
  isSkipped: boolean;
  onToggle: () => void;
}

function SeriesDate({ lesson, isSkipped, onToggle }: SeriesDateProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const date = formatDate(getBangkokDate(lesson.startAt), 'dayMonth');
  const isIncluded = lesson.isFree && !isSkipped;
  return (
    <Touchable
      role="checkbox"
      aria-label={lesson.isFree ? date : t('request.series.takenDate', { date })}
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

function SeriesDates({ draft, lessons, onChange }: SeriesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const takenCount = lessons.filter((lesson) => !lesson.isFree).length;

  function toggleDate(startAt: string): void {
    // The first lesson is the slot chosen above, which a request always includes.
    if (startAt === draft.startAt) return;
    onChange({ skippedStartTimes: toggleItem(draft.skippedStartTimes, startAt) });
  }

  return (
    <>
      <CellGrid>
        {lessons.map((lesson) => (
          <SeriesDate
            key={lesson.startAt}
            lesson={lesson}
            isSkipped={draft.skippedStartTimes.includes(lesson.startAt)}
            onToggle={() => toggleDate(lesson.startAt)}
          />
        ))}
      </CellGrid>
      {takenCount > 0 && (
        <Text variant="caption" color="warning">
          {t('request.series.takenHint', { count: takenCount })}
        </Text>
      )}
    </>
  );
}

export function SeriesFields(props: SeriesFieldsProps): ReactElement {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isSeries = draft.weekCount > 1;
  return (
    <>
      <SwitchRow
        icon="repeat-outline"
        title={t('request.series.title')}
        subtitle={t('request.series.hint')}
        isOn={isSeries}
        onChange={(isOn) =>
          onChange({ weekCount: isOn ? DEFAULT_WEEK_COUNT : 1, skippedStartTimes: [] })
        }
      />
      {isSeries && (
        <Column gap="md" style={styles.details}>
          <Row gap="md">
            <Icon name="calendar-number-outline" />
            <Column isFlexible>
              <Text variant="bodyStrong">{t('request.series.weeks')}</Text>
            </Column>
            <Stepper
              {...WEEK_COUNT_RANGE}
              label={t('request.series.weeks')}
              value={draft.weekCount}
              onChange={(weekCount) => onChange({ weekCount })}
            />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t(draft.startAt ? 'request.series.skipHint' : 'request.series.needsTime')}
          </Text>
          {draft.startAt !== null && <SeriesDates {...props} />}
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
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
