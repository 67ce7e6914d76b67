import { interceptApi, openScreen, pressButton, restartApp } from './pageActions';

/** Opens the thread of `user` with `otherUser`, creating the conversation if there is none. */
export async function openThread(page, server, user, otherUser) {
  const body = { userId: otherUser.id };
  const conversation = await server.callApi('POST', '/conversations', { user, body });
  await openScreen(page, 'ChatThread', { conversationId: conversation.id });
  return conversation;
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

/** Restarts the app without the API and the socket. Returns the function that restores both. */
export async function restartOffline(page) {
  let isOnline = false;
  await interceptApi(page, (route) => (isOnline ? route.fallback() : route.abort()));
  await page.routeWebSocket('**/ws', (route) =>
    isOnline ? route.connectToServer() : route.close(),
  );
  await restartApp(page);
  return () => {
    isOnline = true;
  };
}

/** The query cache is stored a moment after it changes. */
export function waitForStoredCache(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith(':queryCache') && value.includes(expectedText),
      ),
    text,
  );
}
