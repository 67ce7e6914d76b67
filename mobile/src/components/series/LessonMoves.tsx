import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonMove } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** The new dates of the lessons that a proposal moves, and the lessons that stay, with the cause. */
export function LessonMoves({ moves }: { moves: LessonMove[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonDates } = useFormatters();
  const newStartTimes = moves.filter((move) => !move.obstacle).map((move) => move.newStartAt);
  const unmovedLines = moves.flatMap(({ startAt, obstacle }) =>
    obstacle
      ? t('series.move.stays', {
          time: formatDateTime(startAt),
          cause: t(`series.obstacles.${obstacle}`),
        })
      : [],
  );
  return (
    <Column gap="sm">
      {newStartTimes.length > 0 && (
        <Notice
          tone="accent"
          icon="swap-horizontal"
          message={t('series.move.newDates', { dates: formatLessonDates(newStartTimes) })}
        />
      )}
      {unmovedLines.length > 0 && (
        <Notice tone="warning" icon="alert-circle-outline" message={unmovedLines.join('\n')} />
      )}
    </Column>
  );
}
