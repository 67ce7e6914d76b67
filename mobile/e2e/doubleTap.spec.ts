import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a double tap sends one request', async ({ openApp }) => {
  const page = await openApp();
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.getByRole('textbox').fill('hana@example.com');
  const button = page.getByRole('button', { name: 'Send code', exact: true });

  await button.dblclick();

  await expect(button).toBeHidden();
  expect(requestedUrls.filter((url) => url.endsWith('/auth/request-code'))).toHaveLength(1);
});
