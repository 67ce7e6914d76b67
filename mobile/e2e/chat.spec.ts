import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createConversation, openThread, sendMessage } from './support/chat';
import { test } from './support/fixtures';
import { chooseFile, PHOTO_FILE } from './support/media';
import { restartOffline, waitForStoredCache } from './support/offline';
import {
  findText,
  openScreen,
  openTab,
  pressButton,
  restartApp,
  restartWithoutCache,
} from './support/pageActions';

/** Opens the same thread on a learner's and a teacher's phone. */
async function openBothThreads(server, openApp, teacherOptions) {
  const learner = await server.createUser();
  const teacher = await server.createTeacher(teacherOptions);
  const learnerPage = await openApp(learner);
  const teacherPage = await openApp(teacher);
  const conversation = await openThread(learnerPage, server, learner, teacher);
  await openScreen(teacherPage, 'ChatThread', { conversationId: conversation.id });
  return { learner, learnerPage, teacherPage };
}

/** Returns the function that restores the network. */
async function reopenThreadOffline(learnerPage) {
  await waitForStoredCache(learnerPage, '"lastMessage"');
  const restoreNetwork = await restartOffline(learnerPage);
  await openTab(learnerPage, 'Chat');
  await findText(learnerPage, /^You: /).click();
  return restoreNetwork;
}

/** Sends `texts` as `user` through a socket of its own, which is quicker than the composer. */
function sendThroughSocket(page, user, conversation, texts) {
  const frames = [
    { type: 'auth', token: user.token },
    ...texts.map((text) => ({
      type: 'message.send',
      conversationId: conversation.id,
      clientMessageId: randomUUID(),
      text,
    })),
  ];
  return page.evaluate((queuedFrames) => {
    const socket = new WebSocket(`ws://${location.host}/ws`);
    socket.onopen = () => queuedFrames.forEach((frame) => socket.send(JSON.stringify(frame)));
    // The browser may close a socket that nothing refers to.
    window.arrangementSocket = socket;
  }, frames);
}

test('acceptance check 11: a Thai message reaches an English speaker translated, with its original', async ({
  server,
  openApp,
}) => {
  const { learnerPage, teacherPage } = await openBothThreads(server, openApp, { language: 'th' });

  await teacherPage.getByRole('textbox', { name: 'ข้อความ' }).fill('มาถึงแล้ว');
  await pressButton(teacherPage, 'ส่ง');

  await expect(findText(learnerPage, 'I have arrived')).toBeVisible();
  await expect(findText(learnerPage, 'Translated')).toBeVisible();
  await pressButton(learnerPage, 'Show original');
  await expect(findText(learnerPage, 'มาถึงแล้ว')).toBeVisible();
});

test('messages queued offline survive a restart and arrive once each, in order', async ({
  server,
  openApp,
}) => {
  const { learnerPage, teacherPage } = await openBothThreads(server, openApp);
  await sendMessage(learnerPage, 'Hello Ploy');
  const restoreNetwork = await reopenThreadOffline(learnerPage);
  await expect(findText(learnerPage, /^Hello Ploy$/)).toBeVisible();
  for (const text of ['Queued 1', 'Queued 2', 'Queued 3']) await sendMessage(learnerPage, text);
  await expect(findText(learnerPage, 'Sending')).toHaveCount(3);

  await restartApp(learnerPage);
  await expect(findText(learnerPage, /^Offline/)).toBeVisible();
  await restoreNetwork();

  // The inverted list has its newest message first in the document.
  await expect(findText(teacherPage, /^Queued \d$/)).toHaveText([
    'Queued 3',
    'Queued 2',
    'Queued 1',
  ]);
});

test('an open thread catches up on what it missed offline', async ({ server, openApp }) => {
  const { learnerPage, teacherPage } = await openBothThreads(server, openApp);
  await sendMessage(learnerPage, 'Hello Ploy');
  const restoreNetwork = await reopenThreadOffline(learnerPage);
  await sendMessage(teacherPage, 'Monday at ten?');
  await expect(teacherPage.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();

  await restoreNetwork();

  await expect(findText(learnerPage, 'Monday at ten?')).toBeVisible();
  await expect(teacherPage.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
});

test("a sent photo loads in the recipient's thread", async ({ server, openApp }) => {
  const { learnerPage, teacherPage } = await openBothThreads(server, openApp);

  await pressButton(learnerPage, 'Send a photo or video');
  await chooseFile(learnerPage, 'Choose from library', PHOTO_FILE);

  const image = teacherPage.getByRole('button', { name: 'Photo', exact: true }).locator('img');
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test('scrolling up loads the messages before the newest page of 50', async ({
  server,
  openApp,
}) => {
  const learner = await server.createUser();
  const conversation = await createConversation(server, learner, await server.createTeacher());
  const page = await openApp(learner);
  const texts = Array.from({ length: 55 }, (_, index) => `Text ${index + 1}`);
  await sendThroughSocket(page, learner, conversation, texts);
  await openTab(page, 'Chat');
  await expect(findText(page, 'You: Text 55')).toBeVisible();
  await restartWithoutCache(page);
  await openScreen(page, 'ChatThread', { conversationId: conversation.id });
  await expect(findText(page, /^Text 55$/)).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -page.viewportSize().height);
    await expect(findText(page, /^Text 1$/)).toBeInViewport({ timeout: 200 });
  }).toPass();
});
