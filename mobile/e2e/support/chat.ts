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

/** Sends from a socket of its own, which `page` only hosts: Node 20 has no WebSocket. */
export function sendMessageAs(page, user, conversation, text) {
  const frame = {
    type: 'message.send',
    conversationId: conversation.id,
    clientMessageId: text,
    text,
  };
  return page.evaluate(
    async (frames) => {
      const socket = new WebSocket(`ws://${location.host}/ws`);
      socket.onopen = () => frames.forEach((nextFrame) => socket.send(JSON.stringify(nextFrame)));
      await new Promise((resolve) => {
        socket.onmessage = ({ data }) => JSON.parse(data).type === 'message.new' && resolve();
      });
      socket.close();
    },
    [{ type: 'auth', token: user.token }, frame],
  );
}
