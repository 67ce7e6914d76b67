import AsyncStorage from '@react-native-async-storage/async-storage';

import { activateAccountStorage } from '@/store/accountStorage';
import { setOffline } from '@/store/connectivity';
import { enqueueMessage, retryOutboxMessage, useOutboxStore } from '@/store/outbox';
import { dropSocket, emitSocketEvent, listSentFrames, openSocket } from '@test/FakeWebSocket';
import { buildAcknowledgement, buildRefusal } from '@test/fixtures/chat';
import { buildLocalFile, buildPhoto } from '@test/fixtures/media';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';

import { OutboxSender } from './OutboxSender';

const sender = new OutboxSender();

beforeEach(async () => {
  await activateAccountStorage('learner-1');
  sender.start();
  await openSocket();
});

afterEach(() => sender.stop());

function listSentTexts() {
  return listSentFrames('message.send').map((frame) => frame.text);
}

function getLastFrame() {
  return listSentFrames('message.send').at(-1);
}

function listFailureCodes() {
  return useOutboxStore.getState().messages.map((message) => message.failureCode);
}

describe('texts', () => {
  it('sends the next message only after the acknowledgement', async () => {
    enqueueMessage('conversation-1', { text: 'One' });
    enqueueMessage('conversation-1', { text: 'Two' });
    expect(listSentTexts()).toEqual(['One']);

    await emitSocketEvent(buildAcknowledgement(getLastFrame()));

    expect(listSentTexts()).toEqual(['One', 'Two']);
  });

  it('gives two messages with the same text different ids', async () => {
    enqueueMessage('conversation-1', { text: 'OK' });
    enqueueMessage('conversation-1', { text: 'OK' });
    const firstFrame = getLastFrame();

    await emitSocketEvent(buildAcknowledgement(firstFrame));

    expect(getLastFrame().clientMessageId).not.toBe(firstFrame.clientMessageId);
  });

  it('resends the same frame after a reconnection', async () => {
    enqueueMessage('conversation-1', { text: 'One' });
    const firstFrame = getLastFrame();

    await dropSocket();
    await openSocket();

    expect(listSentFrames('message.send')).toEqual([firstFrame, firstFrame]);
  });

  it('resends after 20 seconds without an acknowledgement', async () => {
    enqueueMessage('conversation-1', { text: 'One' });

    await jest.advanceTimersByTimeAsync(20_000);

    expect(listSentTexts()).toEqual(['One', 'One']);
  });

  it('waits for retryAfterSeconds, also across a reconnection', async () => {
    enqueueMessage('conversation-1', { text: 'One' });
    await emitSocketEvent(buildRefusal(getLastFrame(), 'message_rate_limited', 25));

    await openSocket();
    await jest.advanceTimersByTimeAsync(24_999);
    expect(listSentTexts()).toEqual(['One']);
    await jest.advanceTimersByTimeAsync(1);

    expect(listSentTexts()).toEqual(['One', 'One']);
  });

  it('keeps a refused message as failed and sends the next', async () => {
    enqueueMessage('conversation-1', { text: 'One' });
    enqueueMessage('conversation-1', { text: 'Two' });

    await emitSocketEvent(buildRefusal(getLastFrame(), 'recipient_unavailable'));

    expect(listFailureCodes()).toEqual(['recipient_unavailable', null]);
    expect(listSentTexts()).toEqual(['One', 'Two']);
  });

  it('queues a retried message behind the one in flight', async () => {
    enqueueMessage('conversation-1', { text: 'One' });
    enqueueMessage('conversation-1', { text: 'Two' });
    await emitSocketEvent(buildRefusal(getLastFrame(), 'internal_error'));

    retryOutboxMessage(useOutboxStore.getState().messages[0]);
    expect(listSentTexts()).toEqual(['One', 'Two']);
    await emitSocketEvent(buildAcknowledgement(getLastFrame()));

    expect(listSentTexts()).toEqual(['One', 'Two', 'One']);
  });

  it('does not treat the same text from another device as its acknowledgement', async () => {
    enqueueMessage('conversation-1', { text: 'One' });
    enqueueMessage('conversation-1', { text: 'Two' });

    await emitSocketEvent(buildAcknowledgement({ ...getLastFrame(), clientMessageId: 'tablet-1' }));

    expect(listSentTexts()).toEqual(['One']);
  });
});

describe('attachments', () => {
  it('uploads a queued file when the app is online again', async () => {
    mockApi.onPost('/media').reply(201, buildPhoto());
    setOffline(true);
    enqueueMessage('conversation-1', { file: buildLocalFile() });
    await jest.advanceTimersByTimeAsync(0);
    expect(listRequests('post', '/media')).toHaveLength(0);

    setOffline(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getLastFrame().fileKey).toBe('photo-1');
  });

  it('uploads a file as chat media, which only the two participants can open', async () => {
    mockApi.onPost('/media').reply(201, buildPhoto());

    enqueueMessage('conversation-1', { file: buildLocalFile() });
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequests('post', '/media')).toMatchObject([{ query: { purpose: 'chat' } }]);
  });

  it('lets a slow upload delay only its own conversation', async () => {
    mockApi.onPost('/media').reply(replyNever);

    enqueueMessage('conversation-1', { file: buildLocalFile() });
    enqueueMessage('conversation-1', { text: 'Behind the photo' });
    enqueueMessage('conversation-2', { text: 'Another conversation' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentTexts()).toEqual(['Another conversation']);
  });

  it('fails an upload after five attempts', async () => {
    mockApi.onPost('/media').reply(502);

    enqueueMessage('conversation-1', { file: buildLocalFile() });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listRequests('post', '/media')).toHaveLength(5);
    expect(listFailureCodes()).toEqual(['upload_failed']);
  });

  it('fails a refused upload at once and sends the next message', async () => {
    mockApi.onPost('/media').reply(replyWithError(413, 'payload_too_large'));

    enqueueMessage('conversation-1', { file: buildLocalFile() });
    enqueueMessage('conversation-1', { text: 'Behind the photo' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listFailureCodes()).toEqual(['payload_too_large', null]);
    expect(listSentTexts()).toEqual(['Behind the photo']);
  });
});

describe('storage', () => {
  const VERSION_1_OUTBOX = `{"version":1,"state":{"messages":[
    {"clientMessageId":"a","conversationId":"c1","createdAt":"2027-02-25T10:00:00.000Z",
     "text":"Refused","file":null,"fileKey":null,"failureCode":"internal_error"},
    {"clientMessageId":"b","conversationId":"c1","createdAt":"2027-02-25T10:01:00.000Z",
     "text":"สวัสดี","file":null,"fileKey":null,"failureCode":null},
    {"clientMessageId":"c","conversationId":"c2","createdAt":"2027-02-25T10:02:00.000Z",
     "text":"","fileKey":"photo-9","failureCode":null,
     "file":{"uri":"file:///cache/a.jpg","name":"a.jpg","mimeType":"image/jpeg","kind":"photo",
             "sizeBytes":1000,"durationSeconds":null}}]}}`;

  it('sends a stored version 1 outbox', async () => {
    await AsyncStorage.setItem('account:learner-1:outbox', VERSION_1_OUTBOX);

    await activateAccountStorage('learner-1');

    expect(listSentFrames('message.send')).toMatchObject([
      { clientMessageId: 'b', conversationId: 'c1', text: 'สวัสดี', fileKey: null },
      { clientMessageId: 'c', conversationId: 'c2', text: '', fileKey: 'photo-9' },
    ]);
  });

  it("does not send another account's outbox", async () => {
    await AsyncStorage.setItem('account:learner-1:outbox', VERSION_1_OUTBOX);

    await activateAccountStorage('learner-2');

    expect(listSentTexts()).toEqual([]);
  });
});
