import { getAdapters } from '@/adapters/registry';
import { buildLocalFile } from '@test/fixtures/media';
import { LEARNER } from '@test/fixtures/users';

import { enqueueFiles, listNextMessages, removeOutboxMessage, retryOutboxMessage } from './outbox';
import { endSession, startSession } from './session';

const PERSISTED_URI = 'photo.jpg';

let message;

beforeEach(async () => {
  await startSession({ token: 'test-token', user: LEARNER });
  getAdapters().mediaPicker.persistFile.mockResolvedValue(buildLocalFile({ uri: PERSISTED_URI }));
  await enqueueFiles('conversation-1', [buildLocalFile()]);
  [message] = listNextMessages();
});

it('queues the persisted copy of a file', () => {
  expect(message.file.uri).toBe(PERSISTED_URI);
});

it('keeps the file of a retried message', () => {
  retryOutboxMessage(message);

  expect(getAdapters().mediaPicker.releaseFile).not.toHaveBeenCalled();
});

it('releases the file of a removed message', () => {
  removeOutboxMessage(message.clientMessageId);

  expect(getAdapters().mediaPicker.releaseFile).toHaveBeenCalledWith(PERSISTED_URI);
});

it('releases queued files at sign-out', async () => {
  await endSession();

  expect(getAdapters().mediaPicker.releaseFile).toHaveBeenCalledWith(PERSISTED_URI);
});
