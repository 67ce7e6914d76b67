import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { waitForContent } from './support/pageActions';
import { prepareCaseUser, SCREEN_CASES } from './support/screenCases';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const screenCase of SCREEN_CASES) {
  test(`${screenCase.name} has no serious accessibility violation`, async ({ server, openApp }) => {
    const user = await prepareCaseUser(server, screenCase);
    const page = await openApp(user);

    await screenCase.open(page, { server, user, openApp });
    await waitForContent(page);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
