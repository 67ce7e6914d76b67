import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { buildConversation, CONVERSATION_ID } from '@test/fixtures/chat';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';

import { useOpenConversation } from './useConversations';

function ChatButton() {
  const { openConversation } = useOpenConversation();
  return <Button label="Chat" onPress={() => openConversation(TEACHER.id)} />;
}

beforeEach(async () => {
  mockApi.onPost('/conversations').reply(200, buildConversation());
  await renderScreen(ChatButton);
});

it('opens the thread with the user', async () => {
  await userEvent.press(screen.getByText('Chat'));

  expect(getLastNavigation()).toEqual({
    name: 'ChatThread',
    params: { conversationId: CONVERSATION_ID },
  });
});

it('needs no request for a cached conversation', async () => {
  await userEvent.press(screen.getByText('Chat'));

  await userEvent.press(screen.getByText('Chat'));

  expect(listRequests('post', '/conversations')).toHaveLength(1);
});
