import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { buildLocalFile, buildPhoto } from '@test/fixtures/media';
import { LEARNER } from '@test/fixtures/users';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { AvatarEditor } from './AvatarEditor';

const USER_WITH_AVATAR = { ...LEARNER, avatarUrl: '/media/photo-1' };

it('saves a picked photo as the avatar', async () => {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue([buildLocalFile()]);
  mockApi.onPost('/media').reply(200, buildPhoto());
  mockApi.onPut('/me/avatar', { fileKey: 'photo-1' }).reply(200, USER_WITH_AVATAR);
  await renderScreen(AvatarEditor);

  await pressButton('Add a photo');
  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('removes the avatar after a confirmation', async () => {
  mockApi.onDelete('/me/avatar').reply(200, LEARNER);
  await renderScreen(AvatarEditor, { user: USER_WITH_AVATAR });

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});
