import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingTab } from '@/api/generated';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Header';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface BookingTabsProps {
  selectedTab: BookingTab;
  onSelect: (tab: BookingTab) => void;
}

const BOOKING_TABS: BookingTab[] = ['upcoming', 'past', 'cancelled'];

export function BookingTabs({ selectedTab, onSelect }: BookingTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.tabs}>
      {BOOKING_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <Text
            variant="bodyStrong"
            color={tab === selectedTab ? 'text' : 'textSecondary'}
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            adjustsFontSizeToFit
          >
            {t(`booking.list.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.background,
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
