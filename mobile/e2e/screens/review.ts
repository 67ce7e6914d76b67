import { openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function openPastBooking(page, { server, user }, allowedAction) {
  const { items } = await server.callApi('GET', '/bookings?tab=past', { user });
  const booking = items.find((item) => item.allowedActions.includes(allowedAction));
  await openScreen(page, 'BookingDetail', { bookingId: booking.id });
}

export const screenCases: ScreenCase[] = [
  {
    name: 'new',
    account: 'learner',
    hasVariants: true,
    async open(page, context) {
      await openPastBooking(page, context, 'review');
      await pressButton(page, 'Rate lesson');
      await page.getByRole('radio', { name: '4 stars' }).click();
    },
  },
  {
    name: 'edit',
    account: 'learner',
    async open(page, context) {
      await openPastBooking(page, context, 'edit_review');
      await pressButton(page, 'Edit your review');
    },
  },
];
