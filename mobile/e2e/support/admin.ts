import { openTab } from './pageActions';

export async function searchAsStaff(page, text) {
  await openTab(page, 'Find');
  await page.getByRole('textbox', { name: 'Name, e-mail, phone or reference' }).fill(text);
}

export function fillReason(page, reason) {
  return page.getByRole('textbox', { name: 'Reason' }).fill(reason);
}
