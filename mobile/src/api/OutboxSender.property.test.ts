import { createHash } from 'node:crypto';

import { activateAccountStorage } from '@/store/accountStorage';
import { enqueueMessage, useOutboxStore } from '@/store/outbox';
import { dropSocket, emitSocketEvent, FakeWebSocket, openSocket } from '@test/FakeWebSocket';
import { buildAcknowledgement, buildRefusal } from '@test/fixtures/chat';

import { OutboxSender } from './OutboxSender';

const SEEDS = Array.from({ length: 20 }, (_, index) => index);
const STEP_COUNT = 300;

let sender;
let queuedTexts;
let storedFrames;

/** Returns a pseudo-random item that depends only on `seed` and `step`. */
function pickItem(items, seed, step) {
  const hash = createHash('sha256').update(`${seed}:${step}`).digest();
  return items[hash.readUInt32BE() % items.length];
}

function queueText(conversationId) {
  const text = `Text ${queuedTexts[conversationId].length}`;
  queuedTexts[conversationId].push(text);
  enqueueMessage(conversationId, { text });
}

/** Removes and returns the frames that are on their way to the server. */
function takeFramesInFlight() {
  const frames = FakeWebSocket.instances.at(-1).sentFrames.splice(0);
  return frames.filter((frame) => frame.type === 'message.send');
}

/** Stores each new frame, last first, so that a sender that does not wait breaks the order. */
function storeFrames() {
  const frames = takeFramesInFlight().reverse();
  for (const frame of frames) {
    const isResend = storedFrames.some((other) => other.clientMessageId === frame.clientMessageId);
    if (!isResend) storedFrames.push(frame);
  }
  return frames;
}

async function acknowledgeFrames(frames) {
  for (const frame of frames) await emitSocketEvent(buildAcknowledgement(frame));
}

async function refuseFramesTemporarily() {
  for (const frame of takeFramesInFlight()) {
    await emitSocketEvent(buildRefusal(frame, 'message_rate_limited', 3));
  }
}

async function expireTimeouts() {
  await jest.advanceTimersByTimeAsync(10_000);
  await emitSocketEvent({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(10_000);
  await emitSocketEvent({ type: 'pong' });
}

async function queueTextDuringOutage() {
  await dropSocket();
  queueText('first');
  await openSocket();
}

async function startApp() {
  await activateAccountStorage('learner-1');
  sender = new OutboxSender();
  sender.start();
  await openSocket();
}

async function restartApp() {
  sender.stop();
  await dropSocket();
  await activateAccountStorage(null);
  await startApp();
}

const ACTIONS = Object.values({
  queueInFirstConversation: () => queueText('first'),
  queueInSecondConversation: () => queueText('second'),
  deliverFrames: () => acknowledgeFrames(storeFrames()),
  loseFrames: takeFramesInFlight,
  loseAcknowledgements: storeFrames,
  repeatAcknowledgements: () => acknowledgeFrames(storedFrames.slice(-3)),
  refuseFramesTemporarily,
  expireTimeouts,
  queueTextDuringOutage,
  restartApp,
});

function listStoredTexts(conversationId) {
  return storedFrames
    .filter((frame) => frame.conversationId === conversationId)
    .map((frame) => frame.text);
}

afterEach(() => sender.stop());

it.each(SEEDS)('delivers each message once and in order with seed %i', async (seed) => {
  queuedTexts = { first: [], second: [] };
  storedFrames = [];
  await startApp();

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const runAction = pickItem(ACTIONS, seed, step);
    await runAction();
  }
  await expireTimeouts();
  for (let step = 0; step < STEP_COUNT; step += 1) await acknowledgeFrames(storeFrames());

  expect(listStoredTexts('first')).toEqual(queuedTexts.first);
  expect(listStoredTexts('second')).toEqual(queuedTexts.second);
  expect(useOutboxStore.getState().messages).toEqual([]);
});
