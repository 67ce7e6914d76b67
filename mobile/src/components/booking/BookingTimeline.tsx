import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BookingStatus, TimelineEntry } from '@/api/generated';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createThemedStyles } from '@/hooks/useTheme';
import { FAILED_STATUSES } from '@/utils/bookings';

type StepState = 'done' | 'current' | 'failed' | 'future';

interface Step {
  label: string;
  state: StepState;
  time?: string;
}

interface BookingTimelineProps {
  timeline: TimelineEntry[];
  remainingStatuses?: BookingStatus[];
}

const STEP_ICONS: Record<StepState, { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'accentText' },
  current: { name: 'radio-button-on', color: 'accentText' },
  failed: { name: 'close-circle', color: 'error' },
  future: { name: 'ellipse-outline', color: 'outline' },
};

function TimelineStep({ step, nextStep }: { step: Step; nextStep?: Step }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, state, time } = step;
  const isFuture = state === 'future';
  return (
    <Row
      accessible
      role="listitem"
      aria-label={isFuture ? t('booking.timeline.futureStep', { step: label }) : undefined}
      gap="md"
      style={styles.step}
    >
      <Column style={styles.track}>
        <Icon {...STEP_ICONS[state]} size={21} />
        {nextStep && (
          <View style={[styles.line, nextStep.state === 'future' && styles.futureLine]} />
        )}
      </Column>
      <Text
        variant={state === 'current' ? 'bodyStrong' : 'body'}
        color={isFuture ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
    </Row>
  );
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

  function buildPastStep(entry: TimelineEntry): Step {
    const label =
      entry.status === 'cancelled'
        ? t(`booking.timeline.cancelledBy.${entry.actorRole}`)
        : t(`booking.statuses.${entry.status}`);
    return { label, state: getEntryState(entry), time: formatTimestamp(entry.createdAt, now) };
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

const useStyles = createThemedStyles((colors) => ({
  step: { alignItems: 'stretch', minHeight: 30 },
  track: { alignItems: 'center' },
  // The negative margin closes the gap that the icon's own padding leaves.
  line: { flex: 1, width: 2, marginVertical: -2, backgroundColor: colors.accentText },
  futureLine: { backgroundColor: colors.divider },
  label: { flex: 1 },
}));
