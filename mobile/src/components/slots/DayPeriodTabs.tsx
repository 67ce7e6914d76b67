import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { DayPeriod } from '@/utils/dayPeriods';

interface DayPeriodTabsProps {
  periods: DayPeriod[];
  selectedPeriod: DayPeriod | undefined;
  onSelect: (period: DayPeriod) => void;
}

export function DayPeriodTabs({
  periods,
  selectedPeriod,
  onSelect,
}: DayPeriodTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" isWrapping style={styles.track}>
      {periods.map((period) => (
        <Touchable
          key={period}
          role="tab"
          aria-selected={period === selectedPeriod}
          onPress={() => onSelect(period)}
          style={[styles.tab, period === selectedPeriod && styles.selectedTab]}
        >
          <Text
            variant="captionStrong"
            color={period === selectedPeriod ? 'text' : 'textSecondary'}
          >
            {t(`request.slots.periods.${period}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { marginBottom: SPACING.md, borderRadius: RADIUS.sheet, backgroundColor: colors.divider },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    // A border in the track's colour insets the pill without shrinking its touch area.
    borderWidth: SPACING.xs,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
  },
  selectedTab: { backgroundColor: colors.background },
}));
