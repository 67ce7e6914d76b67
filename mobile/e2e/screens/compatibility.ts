import { findText, openScreen } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

/** Answers as a newer server would. */
function rewriteResponses(page, urlPattern, rewriteBody) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: rewriteBody(await response.json()) });
  });
}

export const screenCases: ScreenCase[] = [
  {
    name: 'update-required',
    account: 'learner',
    hasVariants: true,
    async open(page) {
      await rewriteResponses(page, '**/config', (body) => ({
        ...body,
        minimumAppVersion: '9.0.0',
      }));
      // The stored configuration is requested again only once it is stale.
      await page.clock.setSystemTime('2027-02-26T10:00:00+07:00');
      await page.reload();
      await findText(page, 'Time to update Jangwa').waitFor();
    },
  },
  {
    name: 'unknown-booking-status',
    account: 'learner',
    async open(page) {
      await rewriteResponses(page, /\/bookings\/[^/?]+$/, (booking) => ({
        ...booking,
        status: 'disputed',
        subject: 'harp',
        paymentMethod: 'card',
      }));
      await openScreen(page, 'Tabs', { screen: 'Bookings' });
      await page.getByRole('button', { name: /฿/ }).first().click();
      await findText(page, 'Update Jangwa to see this status').waitFor();
    },
  },
];
