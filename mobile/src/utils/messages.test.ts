import { readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '@/locales/i18n';
import { TRANSLATIONS } from '@/locales/translations';
import {
  buildConversation,
  buildConversationLesson,
  buildMessage,
  TRANSLATED_GREETING,
} from '@test/fixtures/chat';
import { buildVideo } from '@test/fixtures/media';
import { LEARNER } from '@test/fixtures/users';

import { getMessagePreview, listLessonDaySuggestions, listThreadMessages } from './messages';

const PHRASES_PATH = path.resolve(__dirname, '../../../server/dev/data/phrases/everyday.json');

it.each([
  ['Good morning', TRANSLATED_GREETING],
  ['You: สวัสดีค่ะ', { ...TRANSLATED_GREETING, senderId: LEARNER.id }],
  ['Tower B Room 1204', { text: 'Tower B\n\nRoom 1204' }],
  ['Video', { text: '', attachment: buildVideo() }],
  ['Missed video call', { text: '', call: { kind: 'video', isMissed: true } }],
  ['This message was deleted', { text: '', isDeleted: true }],
])('previews a message as "%s"', (expectedPreview, overrides) => {
  expect(getMessagePreview(buildMessage(1, overrides), LEARNER.id, i18n.t)).toBe(expectedPreview);
});

it('lists a message once when its lost acknowledgement leaves it in the outbox', () => {
  const storedMessage = buildMessage(1, { clientMessageId: 'client-1' });
  const outboxMessage = { clientMessageId: 'client-1', failureCode: null };

  expect(listThreadMessages([storedMessage], [outboxMessage])).toEqual([storedMessage]);
});

describe('the suggested replies of a teacher with a lesson on 1 March', () => {
  const conversation = buildConversation({
    isTeacher: true,
    nextLesson: buildConversationLesson({ startAt: '2027-03-01T10:00:00+07:00' }),
  });

  it('are absent on the day before', () => {
    const now = Date.parse('2027-02-28T23:59:00+07:00');

    expect(listLessonDaySuggestions(conversation, now)).toEqual([]);
  });

  it('include "I have arrived" on the day of the lesson', () => {
    const now = Date.parse('2027-03-01T00:00:00+07:00');

    expect(listLessonDaySuggestions(conversation, now)).toContain('arrived');
  });
});

it.each([
  [{ status: 'requested' }, []],
  [{ status: 'accepted', isAwaitingPayment: true }, []],
  [{ status: 'arrived' }, ['arrived', 'whereAreYou']],
  [{ status: 'teaching' }, []],
])('suggests no reply about travel for a lesson with %j', (overrides, expectedNames) => {
  const nextLesson = buildConversationLesson(overrides);
  const conversation = buildConversation({ isTeacher: true, nextLesson });

  const names = listLessonDaySuggestions(conversation, Date.parse(nextLesson.startAt));

  expect(names).toEqual(expectedNames);
});

it.each(Object.keys(TRANSLATIONS))(
  'words the suggested replies in %s as the development translator knows them',
  (language) => {
    const phrases = JSON.parse(readFileSync(PHRASES_PATH, 'utf8'));
    const knownTexts = phrases.map((phrase) => phrase[language]);
    const suggestions = Object.values(TRANSLATIONS[language].chat.suggestions);

    expect(knownTexts).toEqual(expect.arrayContaining(suggestions));
  },
);
