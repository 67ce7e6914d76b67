import { openScreen, pressButton } from './pageActions';

/** Returns the existing conversation if the two users have one. */
export function createConversation(server, user, otherUser) {
  return server.callApi('POST', '/conversations', { user, body: { userId: otherUser.id } });
}

export async function openThread(page, server, user, otherUser) {
  const conversation = await createConversation(server, user, otherUser);
  await openScreen(page, 'ChatThread', { conversationId: conversation.id });
  return conversation;
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}
