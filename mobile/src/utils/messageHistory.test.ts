import { buildMessage } from '@test/fixtures/chat';
import { buildPage } from '@test/mockApi';

import { hasSequenceGap, insertMessage } from './messageHistory';

function buildHistory(sequences, nextCursor) {
  const messages = sequences.map((sequence) => buildMessage(sequence));
  return { pages: [buildPage(messages, nextCursor)], pageParams: [undefined] };
}

it('inserts a late message at its sequence', () => {
  const history = insertMessage(buildHistory([3, 1]), buildMessage(2));

  expect(history).toEqual(buildHistory([3, 2, 1]));
});

it('ignores a message that is already loaded', () => {
  const history = buildHistory([2, 1]);

  expect(insertMessage(history, buildMessage(2))).toBe(history);
});

it('ignores a repeated message from a page that is not loaded', () => {
  const history = buildHistory([61, 60], 'cursor-1');

  expect(insertMessage(history, buildMessage(4))).toBe(history);
});

it.each([
  [[], null],
  [[2, 1], null],
  [[61, 60], 'cursor-1'],
])('finds no gap in %j with nextCursor %s', (sequences, nextCursor) => {
  expect(hasSequenceGap(buildHistory(sequences, nextCursor))).toBe(false);
});

it.each([
  [[62, 60], 'cursor-1'],
  [[2], null],
])('finds a gap in %j with nextCursor %s', (sequences, nextCursor) => {
  expect(hasSequenceGap(buildHistory(sequences, nextCursor))).toBe(true);
});
