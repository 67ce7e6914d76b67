import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CHAT_KEYS } from '@/api/chatCache';
import { ChatTabBadge } from '@/components/chat/UnreadBadge';
import { Avatar } from '@/components/ui/Avatar';
import { useChatSync } from '@/hooks/chat/useChatSync';
import { setMessageDraft } from '@/store/messageDrafts';
import { enqueueMessage } from '@/store/outbox';
import { emitDataChange, emitSocketEvent, listSentFrames, openSocket } from '@test/FakeWebSocket';
import {
  buildConversation,
  buildConversationSummary,
  buildMessage,
  buildRefusal,
  CONVERSATION_ID,
} from '@test/fixtures/chat';
import { buildPage, mockApi } from '@test/mockApi';
import { disconnectNetwork, getLastNavigation, renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ChatListScreen } from './ChatListScreen';

jest.mock('@/components/ui/Avatar', () => ({
  Avatar: jest.fn(jest.requireActual('@/components/ui/Avatar').Avatar),
}));

function SyncedChatTab() {
  useChatSync();
  return (
    <>
      <ChatListScreen />
      <ChatTabBadge />
    </>
  );
}

function mockConversation(overrides) {
  mockApi.onGet('/conversations').reply(200, buildPage([buildConversationSummary(overrides)]));
}

async function renderChatTab(overrides) {
  mockConversation(overrides);
  await renderScreen(SyncedChatTab);
  await openSocket();
  await screen.findByText('Ploy S.');
}

it('leads a learner without chats to the search', async () => {
  mockApi.onGet('/conversations').reply(200, buildPage([]));
  await renderScreen(ChatListScreen);

  await pressButton('Find a teacher');

  expect(getLastNavigation()).toEqual({ name: 'Tabs', params: { screen: 'Search' } });
});

it('shows the last message, its time and the unread count', async () => {
  await renderChatTab({ unreadCount: 2 });

  expect(screen.getByText('Text 1')).toBeOnTheScreen();
  expect(screen.getByText('08:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread messages')).toBeOnTheScreen();
});

it('opens a thread while offline', async () => {
  await renderChatTab();
  disconnectNetwork();

  await userEvent.press(screen.getByText('Ploy S.'));

  expect(getLastNavigation()).toEqual({
    name: 'ChatThread',
    params: { conversationId: CONVERSATION_ID },
  });
});

it('updates a row when a message arrives', async () => {
  await renderChatTab();
  mockConversation({ lastMessage: buildMessage(2) });

  await emitDataChange('messages');

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
});

it('renders no other row when a message moves its conversation to the top', async () => {
  const ployConversation = buildConversationSummary();
  const meiConversation = buildConversationSummary({
    id: 'conversation-2',
    otherUser: { id: 'teacher-2', name: 'Mei L.', avatarUrl: null },
  });
  mockApi.onGet('/conversations').replyOnce(200, buildPage([meiConversation, ployConversation]));
  await renderChatTab();
  const updatedConversation = { ...ployConversation, lastMessage: buildMessage(2) };
  mockApi.onGet('/conversations').reply(200, buildPage([updatedConversation, meiConversation]));
  Avatar.mockClear();

  await emitDataChange('messages');
  await screen.findByText('Text 2');

  expect(Avatar.mock.calls.map(([{ user }]) => user.name)).not.toContain('Mei L.');
});

it("clears the tab's badge when the user reads on another device", async () => {
  mockApi.onGet('/conversations/unread-count').reply(200, { unreadCount: 3 });
  await renderChatTab();
  expect(screen.getByLabelText('3 unread messages')).toBeOnTheScreen();
  mockApi.onGet('/conversations/unread-count').reply(200, { unreadCount: 0 });

  await emitDataChange('messages');

  await waitFor(() => expect(screen.queryByLabelText('3 unread messages')).not.toBeOnTheScreen());
});

it('lists a chat whose first message is still queued', async () => {
  mockApi.onGet('/conversations').reply(200, buildPage([]));
  const { queryClient } = await renderScreen(ChatListScreen);
  queryClient.setQueryData(CHAT_KEYS.detail(CONVERSATION_ID), buildConversation());

  act(() => enqueueMessage(CONVERSATION_ID, { text: 'Do you teach children?' }));

  expect(await screen.findByText('Ploy S.')).toBeOnTheScreen();
  expect(screen.getByText(/Do you teach children\?/)).toBeOnTheScreen();
});

it('shows a draft', async () => {
  await renderChatTab();

  act(() => setMessageDraft(CONVERSATION_ID, 'Could we'));

  expect(screen.getByText('Draft: Could we')).toBeOnTheScreen();
});

it('marks a conversation whose message was refused', async () => {
  await renderChatTab();
  act(() => enqueueMessage(CONVERSATION_ID, { text: 'See you at ten' }));

  await emitSocketEvent(buildRefusal(listSentFrames('message.send')[0], 'internal_error'));

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});
