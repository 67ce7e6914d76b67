import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { EARNINGS } from '@test/fixtures/agenda';
import { TEACHER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { EarningsScreen } from './EarningsScreen';

function renderEarnings({ fontScale = 1 } = {}) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, fontScale } });
  mockApi.onGet('/me/earnings').reply(200, EARNINGS);
  return renderScreen(EarningsScreen, { user: TEACHER });
}

describeQueryStates({ route: '/me/earnings', render: renderEarnings, loadedText: 'This month' });

it('switches the chart to months', async () => {
  await renderEarnings();

  await pressControl('radio', 'By month');

  expect(screen.getByLabelText('February 2027 · ฿12,825')).toBeOnTheScreen();
});

it('lists whole amounts instead of bars at a large text size', async () => {
  await renderEarnings({ fontScale: 2 });

  expect(await screen.findByText('฿675')).toBeOnTheScreen();
});

it.each(['Wallet', 'Statements'])('opens %s', async (name) => {
  await renderEarnings();

  await pressButton(new RegExp(name));

  expect(getLastNavigation().name).toBe(name);
});
