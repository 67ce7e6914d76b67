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

it('ignores a repeated message from a page that is not loaded', () => {
  const history = buildHistory([61, 60], 'cursor-1');

  expect(insertMessage(history, buildMessage(4))).toBe(history);
});

it.each([
  [[], null, false],
  [[2, 1], null, false],
  [[61, 60], 'cursor-1', false],
  [[62, 60], 'cursor-1', true],
  [[2], null, true],
])('sequences %j with nextCursor %s have a gap: %s', (sequences, nextCursor, expected) => {
  expect(hasSequenceGap(buildHistory(sequences, nextCursor))).toBe(expected);
});
