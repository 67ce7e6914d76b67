import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { startCall } from '@/store/calls/currentCall';
import { buildPdf, buildPhoto, buildVideo } from '@test/fixtures/media';
import { TEACHER } from '@test/fixtures/users';
import { mockApi, replyNever } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { MediaViewerScreen } from './MediaViewerScreen';

const PHOTO = { media: buildPhoto(), caption: 'My studio' };
const VIDEO = { media: buildVideo(), caption: 'Spring recital' };

function renderViewer(items, initialIndex = 0) {
  return renderScreen(MediaViewerScreen, { params: { items, initialIndex } });
}

it('opens at the chosen item', async () => {
  await renderViewer([PHOTO, VIDEO], 1);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Spring recital')).toBeOnTheScreen();
});

it('disables Next on the last item', async () => {
  await renderViewer([PHOTO, VIDEO], 1);

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('plays a video when it becomes the current item', async () => {
  await renderViewer([PHOTO, VIDEO]);

  await pressButton('Next');

  expect(screen.getByTestId('video-player')).toHaveProp(
    'url',
    'https://api.example.com/media/video-1',
  );
});

it('stops a video when the user pages away', async () => {
  await renderViewer([PHOTO, VIDEO], 1);

  await pressButton('Previous');

  expect(
    screen.queryByTestId('video-player', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

it('stops a video when a call covers it', async () => {
  mockApi.onPost('/conversations').reply(replyNever);
  await renderViewer([VIDEO]);

  await act(async () => startCall(TEACHER, 'voice'));

  expect(
    screen.queryByTestId('video-player', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

it('resets the zoom on another photo', async () => {
  await renderViewer([PHOTO, { media: buildPhoto({ fileKey: 'photo-2' }) }]);

  await pressButton('Zoom in');
  await pressButton('Next');

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('loads a failed video again on Retry', async () => {
  await renderViewer([VIDEO]);
  fireEvent(screen.getByTestId('video-player'), 'error');

  await pressButton('Retry');

  expect(screen.getByTestId('video-player')).toBeOnTheScreen();
});

it('hands a PDF to the system', async () => {
  await renderViewer([{ media: buildPdf() }]);

  await pressButton('Open PDF');

  expect(getAdapters().files.openPdf).toHaveBeenCalledWith('https://api.example.com/media/pdf-1');
});

it('goes back on Close', async () => {
  await renderViewer([PHOTO]);

  await pressButton('Close');

  expect(getLastNavigation()).toBe('back');
});
