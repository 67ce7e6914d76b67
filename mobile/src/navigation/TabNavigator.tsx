import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { renderScreenBoundary } from '@/components/app/ErrorBoundary';
import { useAppMode } from '@/hooks/account/useAppMode';
import { useIsConsentRequired } from '@/hooks/account/useIsConsentRequired';
import { useTeacherOnboarding } from '@/hooks/teaching/useTeacherOnboarding';
import { AdminHomeScreen } from '@/screens/admin/AdminHomeScreen';
import { AdminLookupScreen } from '@/screens/admin/AdminLookupScreen';
import { LedgerScreen } from '@/screens/admin/LedgerScreen';
import { ConsentScreen } from '@/screens/auth/ConsentScreen';
import { FavouritesScreen } from '@/screens/learner/FavouritesScreen';
import { SearchScreen } from '@/screens/learner/SearchScreen';
import { BookingsScreen } from '@/screens/shared/BookingsScreen';
import { ChatListScreen } from '@/screens/shared/ChatListScreen';
import { MoreScreen } from '@/screens/shared/MoreScreen';
import { AvailabilityScreen } from '@/screens/teacher/AvailabilityScreen';
import { DashboardScreen } from '@/screens/teacher/DashboardScreen';

import { usePendingLink } from './linking';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const mode = useAppMode();
  const isConsentRequired = useIsConsentRequired();
  usePendingLink();
  useTeacherOnboarding();

  // Only the tabs are replaced, so that links, notifications and calls still open their screens.
  if (isConsentRequired) return <ConsentScreen />;
  return (
    <Tab.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {mode === 'learning' && (
        <Tab.Group>
          <Tab.Screen name="Search" component={SearchScreen} />
          <Tab.Screen name="Favourites" component={FavouritesScreen} />
          <Tab.Screen name="Bookings" component={BookingsScreen} />
          <Tab.Screen name="ChatList" component={ChatListScreen} />
        </Tab.Group>
      )}
      {mode === 'teaching' && (
        <Tab.Group>
          <Tab.Screen name="Dashboard" component={DashboardScreen} />
          <Tab.Screen name="Bookings" component={BookingsScreen} />
          <Tab.Screen name="Availability" component={AvailabilityScreen} />
          <Tab.Screen name="ChatList" component={ChatListScreen} />
        </Tab.Group>
      )}
      {mode === 'staff' && (
        <Tab.Group>
          <Tab.Screen name="AdminHome" component={AdminHomeScreen} />
          <Tab.Screen name="AdminLookup" component={AdminLookupScreen} />
          <Tab.Screen name="Ledger" component={LedgerScreen} />
        </Tab.Group>
      )}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
