import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { TestServer } from './TestServer';

/** One screen, sheet or state, for the screenshots and the accessibility test. */
export interface ScreenCase {
  name: string;
  account: keyof typeof ACCOUNT_FACTORIES;
  /** Goes from the account's first screen to the case, in English, on the seeded database. */
  open: (
    page: Page,
    context: { server: TestServer; user: object; openApp: Function },
  ) => Promise<unknown>;
  /** Also captures the loading, error and offline states. `open` must then need no response. */
  hasQueryStates?: boolean;
  /** Also captures the dark, Thai, Arabic, narrow German and large text variants. */
  hasVariants?: boolean;
}

const CASE_DIRECTORY = path.resolve(__dirname, '../screens');

const ACCOUNT_FACTORIES = {
  signedOut: () => undefined,
  learner: (server) => server.getSeededUser('learner@example.com'),
  teacher: (server) => server.getSeededUser('teacher@example.com'),
  admin: (server) => server.getSeededUser('admin@example.com'),
  newLearner: (server) => server.createUser({ name: 'Mali' }),
  newTeacher: (server) => server.createTeacher({ name: 'Beam T.', rules: [] }),
};

export const SCREEN_CASES: ScreenCase[] = readdirSync(CASE_DIRECTORY).flatMap((fileName) => {
  const { screenCases } = createRequire(__filename)(path.join(CASE_DIRECTORY, fileName));
  const groupName = path.parse(fileName).name;
  return screenCases.map((screenCase) => ({
    ...screenCase,
    name: `${groupName}/${screenCase.name}`,
  }));
});

export async function prepareCaseUser(server, screenCase) {
  await server.resetData({ seed: true });
  return ACCOUNT_FACTORIES[screenCase.account](server);
}
