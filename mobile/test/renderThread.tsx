import { fireEvent, screen } from '@testing-library/react-native';

import { useChatSync } from '@/hooks/chat/useChatSync';
import { ChatThreadScreen } from '@/screens/shared/ChatThreadScreen';

import { emitSocketEvent, openSocket } from './FakeWebSocket';
import { buildConversation, CONVERSATION_ID } from './fixtures/chat';
import { buildPage, mockApi } from './mockApi';
import { advanceTime, renderScreen } from './renderScreen';
import { pressButton } from './userActions';

export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
export const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

// Fake timers give a zero-delay timer that another timer starts a delay of 1 ms.
const CACHE_NOTIFICATION_DELAY_MS = 1;

function SyncedThread(props) {
  useChatSync();
  return <ChatThreadScreen {...props} />;
}

/** `messages` is oldest first. */
export function mockThread(messages, conversationOverrides) {
  mockApi.onGet(CONVERSATION_PATH).reply(200, buildConversation(conversationOverrides));
  mockApi.onGet(MESSAGES_PATH).reply(200, buildPage(messages.toReversed()));
  mockApi.onPost(`${CONVERSATION_PATH}/read`).reply(204);
}

/** Renders the learner's thread with a connected socket. */
export async function renderThread() {
  const result = await renderScreen(SyncedThread, { params: { conversationId: CONVERSATION_ID } });
  await openSocket();
  await advanceTime(CACHE_NOTIFICATION_DELAY_MS);
  return result;
}

/** Emits `event`, and waits until the cache has notified the screen. */
export async function receiveEvent(event) {
  await emitSocketEvent(event);
  await advanceTime(CACHE_NOTIFICATION_DELAY_MS);
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function sendMessage(text) {
  typeMessage(text);
  await pressButton('Send');
}

/** Returns the default texts of `buildMessage` that are on the screen, from top to bottom. */
export function listShownTexts() {
  return screen
    .getAllByText(/^Text \d+$/)
    .map((element) => element.props.children)
    .reverse();
}
