import { act, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { i18n } from '@/locales/i18n';
import {
  connectCall,
  dialCall,
  emitAnswer,
  emitCallEnd,
  getPeerConnection,
  renderCallLauncher,
} from '@test/callActions';
import { emitSocketEvent, FakeWebSocket, listSentFrames } from '@test/FakeWebSocket';
import { mockApi } from '@test/mockApi';
import { advanceTime, getLastNavigation } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

beforeEach(renderCallLauncher);

it('shows who is being called', async () => {
  await dialCall();

  expect(screen.getByRole('heading', { name: 'Ploy S.' })).toBeOnTheScreen();
  expect(screen.getByText('Calling…')).toBeOnTheScreen();
});

it('hides the covered screen from screen readers', async () => {
  await dialCall();

  expect(screen.queryByRole('button', { name: 'Start voice call' })).not.toBeOnTheScreen();
});

it('sends the offer before any other frame of the call', async () => {
  await dialCall('video');

  const frameTypes = FakeWebSocket.instances[0].sentFrames.map((frame) => frame.type);
  expect(frameTypes).toEqual(['auth', 'call.offer', 'call.media', 'call.candidate']);
});

it('applies the answer and shows that it is connecting', async () => {
  await emitAnswer(await dialCall());

  expect(getPeerConnection().remoteDescription).toEqual({ type: 'answer', sdp: 'remote-answer' });
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

it('counts the duration of a connected call', async () => {
  await connectCall();

  await advanceTime(134_000);

  expect(screen.getByText('2:14')).toBeOnTheScreen();
});

it('replies to a ping', async () => {
  const callId = await connectCall();

  await emitSocketEvent({ type: 'call.ping', callId });

  // The first pong reports the connection.
  expect(listSentFrames('call.pong')[1]).toEqual({ type: 'call.pong', callId, hasConnected: true });
});

it('hangs up on End', async () => {
  const callId = await connectCall();

  await pressButton('End');

  expect(listSentFrames('call.hangup')).toMatchObject([{ callId, hasConnected: true }]);
  expect(screen.getByText('Call ended')).toBeOnTheScreen();
});

it('closes by itself after a completed call', async () => {
  await emitCallEnd(await connectCall(), 'completed');

  await advanceTime(1500);

  expect(screen.queryByText('Ploy S.')).not.toBeOnTheScreen();
});

it('ignores the back button during a call', async () => {
  await connectCall();

  act(getAdapters().backButton.subscribe.mock.lastCall[0]);

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it('ignores the end of another call', async () => {
  await dialCall();

  await emitCallEnd('other-call', 'busy');

  expect(screen.getByText('Calling…')).toBeOnTheScreen();
});

it.each([
  ['busy', 'On another call'],
  ['no_answer', 'No answer'],
  ['declined', 'Call declined'],
  ['connection_lost', 'Connection lost'],
])('explains the outcome %s', async (outcome, expectedText) => {
  await emitCallEnd(await dialCall(), outcome);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('redials with the same kind of call', async () => {
  await emitCallEnd(await dialCall('video'), 'no_answer');

  await pressButton('Call again');

  expect(listSentFrames('call.offer')).toMatchObject([{ kind: 'video' }, { kind: 'video' }]);
});

it('opens the chat after an unanswered call', async () => {
  await emitCallEnd(await dialCall(), 'no_answer');

  await pressButton('Message');

  expect(getLastNavigation()).toEqual({
    name: 'ChatThread',
    params: { conversationId: 'conversation-1' },
  });
});

it('shows why the server refused the offer', async () => {
  const callId = await dialCall();

  await emitSocketEvent({ type: 'error', frameId: callId, code: 'call_not_allowed' });

  expect(screen.getByText(i18n.t('errors.call_not_allowed'))).toBeOnTheScreen();
});

it('says that the phone is offline when the server does not respond', async () => {
  mockApi.onPost('/conversations').networkError();

  await dialCall();

  expect(screen.getByText('Offline. Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call again' })).toBeDisabled();
});
