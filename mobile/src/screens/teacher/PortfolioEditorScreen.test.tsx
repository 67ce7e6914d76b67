import { act, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { PROFILE_INPUT } from '@test/fixtures/applications';
import { buildLocalFile, buildPhoto, buildVideo } from '@test/fixtures/media';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { describeQueryStates } from '@test/queryStates';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { fillField, pressButton } from '@test/userActions';

import { PortfolioEditorScreen } from './PortfolioEditorScreen';

const VIDEO_ITEM = { id: 'item-1', caption: 'Recital', media: buildVideo() };
const PHOTO_ITEM = { id: 'item-2', caption: '', media: buildPhoto() };

function renderPortfolio(portfolio) {
  mockApi.onGet('/me/teacher-profile').reply(200, { ...PROFILE_INPUT, portfolio });
  return renderScreen(PortfolioEditorScreen, { user: TEACHER });
}

async function addPhotos(files = [buildLocalFile()]) {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue(files);
  mockApi.onPost('/media').reply(200, PHOTO_ITEM.media);
  mockApi.onPost('/me/portfolio').reply(200, PHOTO_ITEM);
  await renderPortfolio([]);
  await pressButton('Add photos or videos');
  await pressButton('Choose from library');
}

describeQueryStates({
  route: '/me/teacher-profile',
  render: () => renderPortfolio([VIDEO_ITEM]),
  loadedText: 'Recital',
});

it('invites a first sample when the portfolio is empty', async () => {
  await renderPortfolio([]);

  expect(await screen.findByText('Let learners hear you play')).toBeOnTheScreen();
});

it('disables adding while offline', async () => {
  await renderPortfolio([]);
  const addButton = await screen.findByRole('button', { name: 'Add photos or videos' });

  disconnectNetwork();

  expect(addButton).toBeDisabled();
});

it('disables adding at 30 items', async () => {
  const items = Array.from({ length: 30 }, (_, index) => ({
    ...PHOTO_ITEM,
    media: buildPhoto({ fileKey: `photo-${index}` }),
  }));

  await renderPortfolio(items);

  expect(await screen.findByLabelText('Add photos or videos')).toBeDisabled();
});

it('opens an item in the viewer', async () => {
  await renderPortfolio([PHOTO_ITEM, VIDEO_ITEM]);

  await pressButton('Video: Recital');

  expect(getLastNavigation()).toMatchObject({ name: 'MediaViewer', params: { initialIndex: 1 } });
});

it('saves a caption', async () => {
  const changes = { caption: 'My studio' };
  mockApi.onPatch('/me/portfolio/item-2', changes).reply(200, { ...PHOTO_ITEM, ...changes });
  await renderPortfolio([PHOTO_ITEM]);

  await pressButton('Edit or delete: Photo');
  await fillField('Caption', 'My studio');
  await pressButton('Save');

  expect(await screen.findByText('My studio')).toBeOnTheScreen();
});

it('deletes an item after a confirmation', async () => {
  mockApi.onDelete('/me/portfolio/item-2').reply(204);
  await renderPortfolio([PHOTO_ITEM]);

  await pressButton('Edit or delete: Photo');
  await pressButton('Delete');
  await screen.findByText('Delete this work sample?');
  await pressButton('Delete');

  expect(await screen.findByText('Let learners hear you play')).toBeOnTheScreen();
});

describe('an upload', () => {
  it('joins the portfolio when it finishes', async () => {
    await addPhotos();

    expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  });

  it('releases its local file when it finishes', async () => {
    await addPhotos();

    expect(getAdapters().mediaPicker.releaseFile).toHaveBeenCalledWith('file:///cache/photo.jpg');
  });

  it('waits for the upload before it', async () => {
    mockApi.onPost('/media').replyOnce(replyNever);

    await addPhotos([buildLocalFile(), buildLocalFile()]);

    expect(listRequests('post', '/media')).toHaveLength(1);
  });

  it('starts although the upload before it failed', async () => {
    mockApi.onPost('/media').replyOnce(replyWithError(500, 'internal_error'));

    await addPhotos([buildLocalFile(), buildLocalFile()]);

    expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    mockApi.onPost('/media').replyOnce(replyNever);
    await addPhotos();

    act(() => mockApi.history.post[0].onUploadProgress({ progress: 0.4 }));

    const progressBar = screen.getByRole('progressbar', { name: 'Uploading photo.jpg' });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });

  it('is aborted when the user removes it', async () => {
    mockApi.onPost('/media').replyOnce(replyNever);
    await addPhotos();

    await pressButton('Remove photo.jpg');

    expect(mockApi.history.post[0].signal.aborted).toBe(true);
  });

  it('is aborted when the screen closes', async () => {
    mockApi.onPost('/media').replyOnce(replyNever);
    await addPhotos();

    await screen.unmountAsync();

    expect(mockApi.history.post[0].signal.aborted).toBe(true);
  });

  it('succeeds on Retry after a server error', async () => {
    mockApi.onPost('/media').replyOnce(replyWithError(500, 'internal_error'));
    await addPhotos();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  });

  it('is not sent twice when only attaching it failed', async () => {
    mockApi.onPost('/me/portfolio').replyOnce(replyWithError(500, 'internal_error'));
    await addPhotos();

    await pressButton('Retry');
    await screen.findByRole('button', { name: 'Photo' });

    expect(listRequests('post', '/media')).toHaveLength(1);
  });

  it('names the cause instead of offering Retry when the server refuses the file', async () => {
    mockApi.onPost('/media').replyOnce(replyWithError(422, 'corrupt_file'));

    await addPhotos();

    expect(await screen.findByText(/damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});
