import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Travel, TravelLeg } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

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
    <Row gap="xs" style={styles.warningRow}>
      <Icon name="warning" size={14} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.warning}>
        {joinDetails(text, t('dashboard.travel.tight', { gap }))}
      </Text>
    </Row>
  );
}

/** The distance from the day's previous lesson and to its next one. */
export function TravelLegs({ travel }: { travel: Travel }): ReactElement {
  return (
    <Row isWrapping style={styles.legs}>
      <TravelLegText leg={travel.fromPrevious} direction="fromPrevious" />
      <TravelLegText leg={travel.toNext} direction="toNext" />
    </Row>
  );
}

const styles = StyleSheet.create({
  legs: { columnGap: SPACING.md },
  warningRow: { width: '100%' },
  warning: { flex: 1 },
});
