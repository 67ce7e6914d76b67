import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act } from '@testing-library/react-native';

import { MINUTE_MS } from '@/utils/dates';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { useScreenQuery } from './useScreenQuery';
import { useScreenRefresh } from './useScreenRefresh';
import { navigationRef } from '../../../dev/navigationRef';

const Tab = createBottomTabNavigator();

let fetchedQueryNames;

function QueryScreen({ route: { name } }) {
  useScreenQuery({ queryKey: [name], queryFn: () => fetchedQueryNames.push(name) });
  return null;
}

function Tabs() {
  useScreenRefresh();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, lazy: false }} tabBar={() => null}>
      <Tab.Screen name="earnings" component={QueryScreen} />
      <Tab.Screen name="teachers" component={QueryScreen} />
    </Tab.Navigator>
  );
}

function openTab(name) {
  return act(async () => navigationRef.navigate(name));
}

beforeEach(async () => {
  fetchedQueryNames = [];
  await renderScreen(Tabs);
  fetchedQueryNames = [];
});

it('refetches only the tab that the user returns to', async () => {
  await advanceTime(15_000);

  await openTab('teachers');

  expect(fetchedQueryNames).toEqual(['teachers']);
});

it('polls an open search, which strangers change', async () => {
  await openTab('teachers');

  await advanceTime(MINUTE_MS);

  expect(fetchedQueryNames).toEqual(['teachers']);
});

it('polls neither a hidden tab nor data that has a version', async () => {
  await advanceTime(MINUTE_MS);

  expect(fetchedQueryNames).toEqual([]);
});

it('refetches the open screen after midnight', async () => {
  jest.setSystemTime(Date.parse('2027-02-26T23:59:30+07:00'));

  await advanceTime(MINUTE_MS);

  expect(fetchedQueryNames).toEqual(['earnings']);
});

it('refetches the open screen before its signed URLs expire', async () => {
  await advanceTime(29 * MINUTE_MS);

  expect(fetchedQueryNames).toEqual(['earnings']);
});
