import { screen } from '@testing-library/react-native';

import { buildTeacher } from '@test/fixtures/teachers';
import { buildPage, listRequests, mockApi, replyNever } from '@test/mockApi';
import { disconnectNetwork, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { FavouritesScreen } from './FavouritesScreen';

const REMOVE_LABEL = 'Remove Ploy S. from favourites';

async function renderFavourites() {
  mockApi.onGet('/favourites').reply(200, buildPage([buildTeacher({ isFavourite: true })]));
  mockApi.onDelete('/favourites/teacher-1').reply(replyNever);
  await renderScreen(FavouritesScreen);
  await screen.findByText('Ploy S.');
}

it('explains the heart when there are no favourites', async () => {
  mockApi.onGet('/favourites').reply(200, buildPage([]));

  await renderScreen(FavouritesScreen);

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

it('removes the row before the server answers', async () => {
  await renderFavourites();

  await pressButton(REMOVE_LABEL);

  expect(screen.queryByText('Ploy S.')).not.toBeOnTheScreen();
});

it('restores the row on Undo', async () => {
  await renderFavourites();
  await pressButton(REMOVE_LABEL);

  await pressButton('Undo');

  expect(screen.getByText('Ploy S.')).toBeOnTheScreen();
});

it('does not let Undo overtake the removal', async () => {
  await renderFavourites();
  await pressButton(REMOVE_LABEL);

  await pressButton('Undo');

  expect(listRequests('put', '/favourites/teacher-1')).toEqual([]);
});

it('disables the heart while offline', async () => {
  await renderFavourites();

  disconnectNetwork();

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeDisabled();
});
