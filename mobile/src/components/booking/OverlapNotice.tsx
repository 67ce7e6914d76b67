import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** Warns of the learner's other lessons at the same time. Renders nothing without one. */
export function OverlapNotice({ overlaps }: { overlaps: BookingSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime, formatLessonTitle } = useFormatters();
  const [firstOverlap] = overlaps;
  const message =
    firstOverlap &&
    t(overlaps.length > 1 ? 'booking.overlap.several' : 'booking.overlap.single', {
      lesson: formatLessonTitle(firstOverlap.subject, firstOverlap.teacher),
      time: formatDateTime(firstOverlap.startAt),
      others: overlaps.length - 1,
    });
  useAnnouncement(message);
  return message ? <Notice tone="warning" icon="alert-circle-outline" message={message} /> : null;
}
