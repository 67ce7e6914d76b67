import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Travel, TravelLeg } from '@/api/generated';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { countAnsweredLessons, type PendingAnswer } from '@/utils/agenda';

interface TravelLegTextProps {
  leg: TravelLeg | null;
  direction: keyof Travel;
}

export function TravelLegText({ leg, direction }: TravelLegTextProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatTime, joinDetails } = useFormatters();
  if (!leg) return null;

  const text = t(`dashboard.travel.${direction}`, {
    distance: leg.distanceKm > 0 ? formatDistance(leg.distanceKm) : t('dashboard.travel.nearby'),
    time: formatTime(leg.neighbourStartAt),
  });
  if (!leg.isTight) {
    return (
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    );
  }
  const gap = t('common.units.minutes', { value: leg.gapMin });
  return (
    <Text variant="captionStrong" color="warning">
      {joinDetails(text, t('dashboard.travel.tight', { gap }))}
    </Text>
  );
}

/** The distance from the day's previous lesson and to its next one. */
export function TravelLegs({ travel }: { travel: Travel }): ReactElement {
  return (
    <>
      <TravelLegText leg={travel.fromPrevious} direction="fromPrevious" />
      <TravelLegText leg={travel.toNext} direction="toNext" />
    </>
  );
}

/** The travel of a request or proposal and, if it has several dates, on which it is tight. */
export function AnswerTravel({ answer }: { answer: PendingAnswer }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLessonDates } = useFormatters();
  const { fromPrevious, toNext, tightDateCount } = answer.travel;
  const leg = fromPrevious ?? toNext;
  if (!leg) return null;

  const date = formatLessonDates([leg.neighbourStartAt]);
  return (
    <Column>
      <TravelLegs travel={answer.travel} />
      {tightDateCount > 0 && countAnsweredLessons(answer) > 1 && (
        <Text variant="caption" color="warning">
          {tightDateCount === 1
            ? t('dashboard.travel.oneDate', { date })
            : t('dashboard.travel.severalDates', { date, total: tightDateCount })}
        </Text>
      )}
    </Column>
  );
}
