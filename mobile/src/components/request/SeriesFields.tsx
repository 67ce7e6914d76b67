import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuotedLesson } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { DEFAULT_WEEK_COUNT, WEEK_COUNT_RANGE } from '@/utils/requestDraft';

import { SeriesDates } from './SeriesDates';
import type { RequestFieldProps } from './types';

interface SeriesFieldsProps extends RequestFieldProps {
  lessons: QuotedLesson[];
}

export function SeriesFields({ draft, lessons, onChange }: SeriesFieldsProps): ReactElement {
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
          {draft.startAt !== null && (
            <SeriesDates draft={draft} lessons={lessons} onChange={onChange} />
          )}
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
