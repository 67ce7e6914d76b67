import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingStatus, TimelineEntry } from '@/api/generated';
import { Column } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { FAILED_STATUSES } from '@/utils/bookings';

import { type Step, type StepState, TimelineStep } from './TimelineStep';

interface BookingTimelineProps {
  timeline: TimelineEntry[];
  remainingStatuses?: BookingStatus[];
}

export function BookingTimeline({
  timeline,
  remainingStatuses = [],
}: BookingTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const now = useNow();

  function getEntryState(entry: TimelineEntry): StepState {
    if (FAILED_STATUSES.includes(entry.status)) return 'failed';
    return entry === timeline.at(-1) && remainingStatuses.length > 0 ? 'current' : 'done';
  }

  function getEntryLabel({ status, actorRole }: TimelineEntry, index: number): string {
    const previousStatus = timeline[index - 1]?.status;
    if (status === 'cancelled') return t(`booking.timeline.cancelledBy.${actorRole}`);
    if (status === 'expired' && previousStatus === 'accepted') {
      return t('booking.timeline.qrExpired');
    }
    if (status === 'accepted' && previousStatus === 'expired') {
      return t('booking.timeline.qrRegenerated');
    }
    return t(`booking.statuses.${status}`);
  }

  function buildPastStep(entry: TimelineEntry, index: number): Step {
    return {
      label: getEntryLabel(entry, index),
      state: getEntryState(entry),
      time: formatTimestamp(entry.createdAt, now),
    };
  }

  function buildFutureStep(status: BookingStatus): Step {
    return { label: t(`booking.statuses.${status}`), state: 'future' };
  }

  const steps = [...timeline.map(buildPastStep), ...remainingStatuses.map(buildFutureStep)];
  return (
    <Column role="list">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} nextStep={steps[index + 1]} />
      ))}
    </Column>
  );
}
