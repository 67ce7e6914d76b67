import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { findText, openScreen, pressButton, waitForStableFrame } from './support/pageActions';
import { fillWithdrawalForm, fundWallet } from './support/wallet';

// Within the form's button, and then within the confirmation's.
const TAP_POSITION = { x: 260, y: 26 };

async function prepareWithdrawal(server, openApp) {
  const learner = await server.createUser();
  await fundWallet(server, learner, 60_000);
  const page = await openApp(learner);
  await openScreen(page, 'Withdraw');
  await fillWithdrawalForm(page, '500');
  return page;
}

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

test('a double tap does not answer the confirmation that it opens', async ({ server, openApp }) => {
  const page = await prepareWithdrawal(server, openApp);
  const button = page.getByRole('button', { name: 'Request withdrawal' });

  await button.dblclick({ position: TAP_POSITION });

  await waitForStableFrame(page);
  await expect(findText(page, 'Withdraw ฿500.00?')).toBeVisible();
});

test('the screen takes taps while a snackbar shows', async ({ server, openApp }) => {
  const page = await prepareWithdrawal(server, openApp);
  await pressButton(page, 'Request withdrawal');
  await pressButton(page, 'Withdraw');
  await findText(page, /^Your withdrawal of/).waitFor();
  const tab = page.getByRole('tab', { name: 'More' });

  // Without `force`, Playwright would wait until the snackbar has closed.
  await tab.click({ force: true });

  await expect(tab).toHaveAttribute('aria-selected', 'true');
});
