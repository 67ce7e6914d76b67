import { expect } from '@playwright/test';

import { openThread, sendMessage } from '../support/chat';
import { chooseFile, PHOTO_FILE } from '../support/media';
import { restartOffline, waitForStoredCache } from '../support/offline';
import { findText, openTab, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function openLatestThread(page, { server, user }) {
  const { items } = await server.callApi('GET', '/conversations', { user });
  return openThread(page, server, user, items[0].otherUser);
}

/** Replaces the content of the seeded messages with kinds that the seed lacks, newest first. */
const MESSAGE_OVERRIDES = [
  {
    text: 'هل يمكن أن نبدأ الساعة 10:30 بدلاً من العاشرة يوم الاثنين؟',
    translation: { id: 'failed', state: 'unavailable', text: null },
  },
  {
    text: '',
    call: { kind: 'video', outcome: 'no_answer', isMissed: true, durationSeconds: null },
  },
  {
    text: '',
    call: { kind: 'voice', outcome: 'completed', isMissed: false, durationSeconds: 134 },
  },
  { text: '👍 https://example.com/minuet-in-g', translation: { state: 'not_needed' } },
  { text: 'ได้เลยค่ะ', translation: { state: 'pending', text: null } },
];

export const screenCases: ScreenCase[] = [
  {
    name: 'list',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openTab(page, 'Chat'),
  },
  { name: 'list-empty', account: 'newLearner', open: (page) => openTab(page, 'Chat') },
  {
    name: 'thread',
    account: 'learner',
    hasQueryStates: true,
    hasVariants: true,
    open: openLatestThread,
  },
  { name: 'thread-teacher', account: 'teacher', open: openLatestThread },
  {
    name: 'thread-empty',
    account: 'newLearner',
    async open(page, { server, user }) {
      await openThread(page, server, user, await server.getSeededUser('teacher@example.com'));
    },
  },
  {
    name: 'thread-calls',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      await page.route('**/conversations/*/messages*', async (route) => {
        const response = await route.fetch();
        const { items } = await response.json();
        const messages = items.map((item, index) => ({
          ...item,
          attachment: null,
          ...MESSAGE_OVERRIDES[index],
        }));
        await route.fulfill({ json: { items: messages, nextCursor: null } });
      });
      await openLatestThread(page, context);
      await page.reload();
      await expect(findText(page, 'Missed video call')).toBeVisible();
    },
  },
  {
    name: 'list-first-message-queued',
    account: 'learner',
    async open(page, { server, user }) {
      await openTab(page, 'Chat');
      await openThread(page, server, user, await server.createTeacher({ name: 'Beam T.' }));
      await findText(page, 'Say hello to Beam').waitFor();
      await page.context().setOffline(true);
      await sendMessage(page, 'Do you teach children?');
      await pressButton(page, 'Back');
      await expect(findText(page, 'Beam T.')).toBeVisible();
    },
  },
  {
    name: 'thread-queued',
    account: 'learner',
    async open(page) {
      await waitForStoredCache(page, 'The older one has');
      await restartOffline(page);
      await openTab(page, 'Chat');
      await findText(page, 'Ploy S.').click();
      await pressButton(page, 'Send a photo or video');
      await chooseFile(page, 'Choose from library', PHOTO_FILE);
      await expect(findText(page, 'Sending')).toBeVisible();
      await sendMessage(page, 'Thank you, we will!');
    },
  },
  {
    name: 'thread-blocked',
    account: 'learner',
    async open(page, { server, user }) {
      const { otherUser } = await openLatestThread(page, { server, user });
      await page.getByRole('textbox', { name: 'Message' }).fill('Are we still on for Monday?');
      await server.callApi('PUT', `/blocks/${otherUser.id}`, { user });
      await expect(findText(page, 'Unblock')).toBeVisible();
    },
  },
  {
    name: 'message-options',
    account: 'learner',
    async open(page, context) {
      await openLatestThread(page, context);
      await findText(page, /^It is perfect/).click();
    },
  },
  {
    name: 'contact',
    account: 'learner',
    async open(page, context) {
      await openLatestThread(page, context);
      await findText(page, 'Writes in Thai').click();
    },
  },
];
