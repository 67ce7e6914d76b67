import { act, screen } from '@testing-library/react-native';

import { PERSISTED_QUERY } from '@/api/queryClient';
import { setOffline } from '@/store/connectivity';
import { renderScreen } from '@test/renderScreen';

import { Screen } from './Screen';

let queryClient;

function cacheQueryAt(time, options) {
  jest.setSystemTime(Date.parse(`2027-02-26T${time}:00+07:00`));
  return queryClient.prefetchQuery({ ...options, queryKey: [time], queryFn: () => 'data' });
}

beforeEach(async () => {
  ({ queryClient } = await renderScreen(Screen));
});

it('names the time of the newest cached response', async () => {
  await cacheQueryAt('09:10', PERSISTED_QUERY);
  await cacheQueryAt('09:20', PERSISTED_QUERY);

  await act(async () => setOffline(true));

  expect(screen.getByText('Offline · last updated 09:20')).toBeOnTheScreen();
});

it('does not count a query that the phone answers itself', async () => {
  await cacheQueryAt('09:10', { networkMode: 'always' });

  await act(async () => setOffline(true));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
