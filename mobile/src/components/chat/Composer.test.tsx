import { act, screen, userEvent } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { listSentFrames } from '@test/FakeWebSocket';
import { buildAcknowledgement, buildMessage, buildRefusal } from '@test/fixtures/chat';
import { buildLocalFile } from '@test/fixtures/media';
import { mockApi, replyNever, replyWithError } from '@test/mockApi';
import { advanceTime, disconnectNetwork } from '@test/renderScreen';
import {
  MESSAGES_PATH,
  mockThread,
  receiveEvent,
  renderThread,
  sendMessage,
  typeMessage,
} from '@test/renderThread';
import { pressButton } from '@test/userActions';

function getLastFrame() {
  return listSentFrames('message.send').at(-1);
}

async function sendRefusedMessage(text) {
  await sendMessage(text);
  await receiveEvent(buildRefusal(getLastFrame(), 'internal_error'));
}

async function startPhotoUpload() {
  getAdapters().mediaPicker.pickFiles.mockResolvedValue([buildLocalFile()]);
  mockApi.onPost('/media').reply((request) => {
    request.onUploadProgress({ progress: 0.4 });
    return replyNever();
  });
  await pressButton('Send a photo or video');
  await userEvent.press(screen.getByText('Choose from library'));
}

beforeEach(() => mockThread([]));

it('shows Sending until the server acknowledges the message', async () => {
  await renderThread();
  await sendMessage('See you at ten');
  expect(screen.getByText('Sending')).toBeOnTheScreen();

  await receiveEvent(buildAcknowledgement(getLastFrame()));

  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText('Sending')).not.toBeOnTheScreen();
});

it('shows a message once when the history has it before its acknowledgement', async () => {
  const { queryClient } = await renderThread();
  await sendMessage('See you at ten');
  mockThread([buildAcknowledgement(getLastFrame()).message]);

  await act(() => queryClient.invalidateQueries());
  await screen.findByLabelText('Sent');

  expect(screen.getAllByText('See you at ten')).toHaveLength(1);
});

it('shows a queued message although the history never loaded', async () => {
  mockApi.onGet(MESSAGES_PATH).reply(replyNever);
  await renderThread();
  disconnectNetwork();

  await sendMessage('See you at ten');

  expect(screen.getByText('See you at ten')).toBeOnTheScreen();
});

it('clears the field after sending', async () => {
  await renderThread();

  await sendMessage('See you at ten');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('keeps the draft for the next visit', async () => {
  await renderThread();
  typeMessage('Could we');
  await screen.unmountAsync();

  await renderThread();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Could we');
});

it('does not send whitespace', async () => {
  await renderThread();

  typeMessage(' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('names the limit of a text that is too long to send', async () => {
  await renderThread();

  typeMessage('a'.repeat(4001));

  expect(screen.getByText('Too long. The character limit is 4000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('sends a suggested reply with one tap', async () => {
  await renderThread();

  await pressButton('Send “Hello!”');

  expect(getLastFrame().text).toBe('Hello!');
});

it('suggests no greeting once the thread has a message', async () => {
  mockThread([buildMessage(1)]);

  await renderThread();

  await screen.findByText('Text 1');
  expect(screen.queryByText('Hello!')).not.toBeOnTheScreen();
});

it('resends a refused message on Retry', async () => {
  await renderThread();
  await sendRefusedMessage('See you at ten');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(listSentFrames('message.send')).toEqual([getLastFrame(), getLastFrame()]);
});

it('removes a refused message on Delete', async () => {
  await renderThread();
  await sendRefusedMessage('See you at ten');

  await pressButton('Delete');

  expect(screen.queryByText('See you at ten')).not.toBeOnTheScreen();
});

it('shows the progress of a photo', async () => {
  await renderThread();

  await startPhotoUpload();

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

it('names the cause instead of offering Retry when the server refuses the file', async () => {
  mockApi.onPost('/media').replyOnce(replyWithError(422, 'corrupt_file'));
  await renderThread();

  await startPhotoUpload();

  expect(await screen.findByText(/damaged/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

it('aborts the upload when the user cancels it', async () => {
  await renderThread();
  await startPhotoUpload();
  await advanceTime(1);

  await pressButton('Cancel sending');

  expect(mockApi.history.post.at(-1).signal.aborted).toBe(true);
});
