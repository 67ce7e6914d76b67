import { buildLocalFile } from '@test/fixtures/media';

import { findLimitError } from './media';

it.each([
  { kind: 'pdf', sizeBytes: 10_485_760 },
  { kind: 'video', sizeBytes: 104_857_600, durationSeconds: 60.3 },
  { kind: 'video', sizeBytes: null, durationSeconds: null },
])('accepts %j', (overrides) => {
  expect(findLimitError(buildLocalFile(overrides))).toBeUndefined();
});

it.each([
  [{ kind: 'pdf', sizeBytes: 0 }, 'Recital is empty. Choose another file.'],
  [{ kind: 'pdf', sizeBytes: 10_485_761 }, 'Recital is 11 MB. The limit is 10 MB.'],
  [{ kind: 'video', sizeBytes: 104_857_601 }, 'Recital is 101 MB. The limit is 100 MB.'],
  [
    { kind: 'video', durationSeconds: 61 },
    'Recital is longer than 60 seconds. Trim it and try again.',
  ],
])('names the limit that %j exceeds', (overrides, expectedMessage) => {
  expect(findLimitError(buildLocalFile({ name: 'Recital', ...overrides }))).toBe(expectedMessage);
});
