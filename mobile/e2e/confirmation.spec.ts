import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { findText, openScreen, waitForStableFrame } from './support/pageActions';
import { fillWithdrawalForm, fundWallet } from './support/wallet';

// Within the form's button, and then within the confirmation's.
const TAP_POSITION = { x: 260, y: 26 };

test('a double tap does not answer the confirmation that it opens', async ({ server, openApp }) => {
  const learner = await server.createUser();
  await fundWallet(server, learner, 60_000);
  const page = await openApp(learner);
  await openScreen(page, 'Withdraw');
  await fillWithdrawalForm(page, '500');

  await page
    .getByRole('button', { name: 'Request withdrawal' })
    .dblclick({ position: TAP_POSITION });

  await waitForStableFrame(page);
  await expect(findText(page, 'Withdraw ฿500.00?')).toBeVisible();
});
