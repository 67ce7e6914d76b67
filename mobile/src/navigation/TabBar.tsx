import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatTabBadge } from '@/components/chat/UnreadBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import type { TabParamList } from './types';

type TabName = keyof TabParamList;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

const TAB_ICONS = {
  Search: 'search',
  Favourites: 'heart',
  Bookings: 'calendar',
  ChatList: 'chatbubbles',
  More: 'ellipsis-horizontal-circle',
  Dashboard: 'home',
  Availability: 'time',
  AdminHome: 'file-tray-full',
  AdminLookup: 'search',
  Ledger: 'calculator',
} satisfies Record<TabName, IconName>;

// Five labels share one row, so they grow less than body text does.
const MAX_LABEL_FONT_SCALE = 1.2;

function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        {name === 'ChatList' && <ChatTabBadge />}
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** React Navigation's has a fixed height, which clips Thai labels, and speaks English to VoiceOver. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(name: TabName, index: number): void {
    // A list that is already open scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routeNames.filter(isTabName).map((name, index) => (
        <TabButton
          key={name}
          name={name}
          isSelected={index === state.index}
          onPress={() => selectTab(name, index)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
}));
