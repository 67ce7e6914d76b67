import { act, screen } from '@testing-library/react-native';

import { useScreenQuery } from '@/hooks/data/useScreenQuery';
import { advanceTime, disconnectNetwork, renderScreen } from '@test/renderScreen';

import { Screen } from './Screen';

let queryClient;

function LessonScreen() {
  useScreenQuery({ queryKey: ['lesson'], queryFn: () => new Promise(() => {}) });
  useScreenQuery({ queryKey: ['note'], queryFn: () => new Promise(() => {}) });
  return <Screen />;
}

async function cacheResponse(queryName, time) {
  const updatedAt = Date.parse(`2027-02-26T${time}:00+07:00`);
  await act(async () => queryClient.setQueryData([queryName], 'data', { updatedAt }));
  await advanceTime(0);
}

beforeEach(async () => {
  ({ queryClient } = await renderScreen(LessonScreen));
});

it('names the time of the oldest response on the screen', async () => {
  await cacheResponse('lesson', '08:10');
  await cacheResponse('note', '08:20');

  disconnectNetwork();

  expect(screen.getByText('Offline · last updated 08:10')).toBeOnTheScreen();
});

it('does not count the response of another screen', async () => {
  await cacheResponse('wallet', '08:10');

  disconnectNetwork();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
