import { screen } from '@testing-library/react-native';

import { TEACHER } from '@test/fixtures/users';
import { buildPage, mockApi } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { BlockedUsersScreen } from './BlockedUsersScreen';

function renderBlockedUsers(users = [TEACHER]) {
  mockApi.onGet('/blocks').reply(200, buildPage(users));
  return renderScreen(BlockedUsersScreen);
}

describeQueryStates({ route: '/blocks', render: renderBlockedUsers, loadedText: 'Ploy S.' });

it('explains blocking when nobody is blocked', async () => {
  await renderBlockedUsers([]);

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('confirms after unblocking a user', async () => {
  mockApi.onDelete(`/blocks/${TEACHER.id}`).reply(204);
  await renderBlockedUsers();

  await pressButton('Unblock Ploy S.');

  expect(await screen.findByText('Ploy S. is unblocked')).toBeOnTheScreen();
});

it('disables Unblock while offline', async () => {
  await renderBlockedUsers();
  const unblockButton = await screen.findByRole('button', { name: 'Unblock Ploy S.' });

  disconnectNetwork();

  expect(unblockButton).toBeDisabled();
});
