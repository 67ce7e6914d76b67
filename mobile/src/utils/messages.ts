import type { TFunction } from 'i18next';

import type { CallEntry, ChatMessage, ConversationDetail } from '@/api/generated';
import type { TRANSLATIONS } from '@/locales/translations';
import type { OutboxMessage } from '@/store/outbox';

import { type CalendarDate, getBangkokDate } from './dates';

export type ThreadMessage = ChatMessage | OutboxMessage;

type SuggestionName = keyof typeof TRANSLATIONS.en.chat.suggestions;

export function isOutboxMessage(message: ThreadMessage): message is OutboxMessage {
  return 'failureCode' in message;
}

/** Newest first. A message whose acknowledgement was lost is in both lists, and is listed once. */
export function listThreadMessages(
  storedMessages: ChatMessage[],
  outboxMessages: OutboxMessage[],
): ThreadMessage[] {
  const storedIds = new Set(storedMessages.map((message) => message.clientMessageId));
  const unsentMessages = outboxMessages.filter(
    (message) => !storedIds.has(message.clientMessageId),
  );
  return [...unsentMessages.reverse(), ...storedMessages];
}

/** The entry of a call counts only if it was missed, as on the server. */
export function countUnreadMessages(
  { otherUser, lastReadSequence }: ConversationDetail,
  messages: ChatMessage[],
): number {
  return messages.filter(
    ({ senderId, sequence, call }) =>
      senderId === otherUser.id && sequence > lastReadSequence && (!call || call.isMissed),
  ).length;
}

/** Returns the date to show above `message` if it begins a later day, and otherwise null. */
export function getSeparatorDate(
  message: ThreadMessage,
  previousMessage: ThreadMessage | undefined,
): CalendarDate | null {
  const date = getBangkokDate(message.createdAt);
  if (previousMessage && date <= getBangkokDate(previousMessage.createdAt)) return null;
  return date;
}

export function getCallTitle(call: CallEntry, isOwn: boolean, t: TFunction): string {
  if (call.isMissed && !isOwn) return t(`chat.calls.missed.${call.kind}`);
  return t(`chat.calls.kinds.${call.kind}`);
}

function describeContent(message: ThreadMessage, isOwn: boolean, t: TFunction): string {
  if (isOutboxMessage(message)) {
    return message.file ? t(`media.kinds.${message.file.kind}`) : message.text;
  }
  if (message.attachment && !message.text) return t(`media.kinds.${message.attachment.kind}`);
  return isOwn ? message.text : (message.translation.text ?? message.text);
}

/** Returns the line that stands for `message` in the chat list of the user `userId`. */
export function getMessagePreview(message: ThreadMessage, userId: string, t: TFunction): string {
  const isOwn = isOutboxMessage(message) || message.senderId === userId;
  if (!isOutboxMessage(message)) {
    if (message.call) return getCallTitle(message.call, isOwn, t);
    if (message.isDeleted) return t('chat.message.deleted');
  }
  const text = describeContent(message, isOwn, t).replace(/\s+/g, ' ');
  return isOwn ? t('chat.list.ownMessage', { text }) : text;
}

/** The replies for the day of a lesson, until it starts. */
export function listLessonDaySuggestions(
  { nextLesson, isTeacher }: ConversationDetail,
  now: number,
): SuggestionName[] {
  if (!nextLesson || nextLesson.isAwaitingPayment) return [];
  const { status, startAt } = nextLesson;
  if (getBangkokDate(startAt) !== getBangkokDate(now)) return [];
  if (status === 'requested' || status === 'teaching') return [];
  if (status === 'arrived') return isTeacher ? ['arrived', 'whereAreYou'] : ['whereAreYou'];
  return isTeacher
    ? ['onMyWay', 'arrived', 'late', 'seeYouSoon', 'thankYou']
    : ['seeYouSoon', 'whereAreYou', 'late', 'thankYou'];
}
