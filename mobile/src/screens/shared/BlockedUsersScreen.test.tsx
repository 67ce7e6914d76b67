import { screen, userEvent } from '@testing-library/react-native';

import { TEACHER } from '@test/fixtures/users';
import { buildPage, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { BlockedUsersScreen } from './BlockedUsersScreen';

it('shows a skeleton while the list loads', async () => {
  mockApi.onGet('/blocks').reply(replyNever);

  await renderScreen(BlockedUsersScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('explains blocking when nobody is blocked', async () => {
  mockApi.onGet('/blocks').reply(200, buildPage([]));

  await renderScreen(BlockedUsersScreen);

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('loads the list on Retry after a server error', async () => {
  mockApi.onGet('/blocks').reply(replyWithError(500, 'internal_error'));
  await renderScreen(BlockedUsersScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onGet('/blocks').reply(200, buildPage([TEACHER]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Ploy S.')).toBeOnTheScreen();
});

it('confirms after unblocking a user', async () => {
  mockApi.onGet('/blocks').reply(200, buildPage([TEACHER]));
  mockApi.onDelete(`/blocks/${TEACHER.id}`).reply(204);
  await renderScreen(BlockedUsersScreen);

  await pressButton('Unblock Ploy S.');

  expect(await screen.findByText('Ploy S. is unblocked')).toBeOnTheScreen();
});

it('disables Unblock while offline', async () => {
  mockApi.onGet('/blocks').reply(200, buildPage([TEACHER]));
  await renderScreen(BlockedUsersScreen);
  const unblockButton = await screen.findByRole('button', { name: 'Unblock Ploy S.' });

  disconnectNetwork();

  expect(unblockButton).toBeDisabled();
});
