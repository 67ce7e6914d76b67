import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { type BookingsView, setBookingsView, useBookingsViewStore } from '@/store/bookingsView';

const VIEW_OPTIONS: { view: BookingsView; icon: IconName }[] = [
  { view: 'list', icon: 'list' },
  { view: 'week', icon: 'calendar' },
];

export function BookingsViewToggle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedView = useBookingsViewStore((state) => state.view);
  return (
    <Row role="radiogroup" style={styles.toggle}>
      {VIEW_OPTIONS.map(({ view, icon }) => (
        <Touchable
          key={view}
          role="radio"
          aria-label={t(`dashboard.week.views.${view}`)}
          aria-checked={view === selectedView}
          onPress={() => setBookingsView(view)}
          style={styles.option}
        >
          <View style={[styles.pill, view === selectedView && styles.selectedPill]}>
            <Icon name={icon} size={18} color={view === selectedView ? 'background' : 'text'} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.pill },
  option: { width: 50, height: MIN_TOUCH_SIZE, padding: 3 },
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { backgroundColor: colors.text },
}));
