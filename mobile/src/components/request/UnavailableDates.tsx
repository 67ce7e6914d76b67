import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuotedLesson } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Names the dates that cannot be booked, by cause. Renders nothing when all are free. */
export function UnavailableDates({ lessons }: { lessons: QuotedLesson[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLessonDates } = useFormatters();
  const obstacles = new Set(lessons.flatMap((lesson) => lesson.obstacle ?? []));
  if (obstacles.size === 0) return null;

  const lines = [...obstacles].map((obstacle) => {
    const affectedLessons = lessons.filter((lesson) => lesson.obstacle === obstacle);
    return t('request.series.leftOut', {
      dates: formatLessonDates(affectedLessons.map((lesson) => lesson.startAt)),
      cause: t(`series.obstacles.${obstacle}`),
    });
  });
  return <Notice tone="warning" icon="calendar-clear-outline" message={lines.join('\n')} />;
}
