import {
  dropSocket,
  emitSocketEvent,
  FakeWebSocket,
  listSentFrames,
  openSocket,
} from '@test/FakeWebSocket';

import { socket } from './socket';

async function measureReconnectDelayMs() {
  await dropSocket();
  const droppedAt = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => Math.random.mockRestore());

it('sends the token in the first frame, not in the URL', async () => {
  await openSocket();

  expect(FakeWebSocket.instances).toMatchObject([
    { url: 'wss://api.example.com/ws', sentFrames: [{ type: 'auth', token: 'test-token' }] },
  ]);
});

it('sends no frame before authentication', () => {
  socket.connect('test-token');

  expect(socket.sendFrame({ type: 'ping' })).toBe(false);
});

it('doubles the reconnection delay up to a limit', async () => {
  await openSocket();

  const delaysMs = [];
  while (delaysMs.length < 6) delaysMs.push(await measureReconnectDelayMs());

  expect(delaysMs).toEqual([250, 500, 1000, 2000, 4000, 4000]);
});

it('adds jitter to the reconnection delay', async () => {
  await openSocket();
  Math.random.mockReturnValue(0.5);

  expect(await measureReconnectDelayMs()).toBe(375);
});

it('resets the reconnection delay after authentication', async () => {
  await openSocket();
  await measureReconnectDelayMs();

  await emitSocketEvent({ type: 'auth.ok', versions: {} });

  expect(await measureReconnectDelayMs()).toBe(250);
});

it('does not reconnect after disconnect', async () => {
  await openSocket();
  await dropSocket();

  socket.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('keeps a connection that answers the heartbeat', async () => {
  await openSocket();
  jest.advanceTimersByTime(15_000);

  await emitSocketEvent({ type: 'pong' });
  jest.advanceTimersByTime(16_000);

  expect(listSentFrames('ping')).toHaveLength(2);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('replaces a connection that misses a heartbeat', async () => {
  await openSocket();

  jest.advanceTimersByTime(31_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a connection that never opens', () => {
  socket.connect('test-token');

  jest.advanceTimersByTime(16_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a silent connection within 5 s of verifyConnection', async () => {
  await openSocket();

  socket.verifyConnection();
  jest.advanceTimersByTime(5000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('skips the reconnection delay on verifyConnection', async () => {
  await openSocket();
  await dropSocket();

  socket.verifyConnection();

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('waits as long as an overloaded server asks before it reconnects', async () => {
  socket.connect('test-token');

  await emitSocketEvent({ type: 'error', code: 'service_unavailable', retryAfterSeconds: 2 });

  expect(await measureReconnectDelayMs()).toBe(2000);
});
