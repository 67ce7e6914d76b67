import { openTab } from './pageActions';

export async function searchAsStaff(page, text) {
  await openTab(page, 'Find');
  await page.getByRole('textbox', { name: 'Name, e-mail, phone or reference' }).fill(text);
}

export function fillReason(page, reason) {
  return page.getByRole('textbox', { name: 'Reason' }).fill(reason);
}

export async function payWithdrawal(server, admin, withdrawalId) {
  const path = `/admin/withdrawals/${withdrawalId}`;
  const body = { bankReference: 'KB-20270226-001' };
  await server.callApi('POST', `${path}/take`, { user: admin, body: {} });
  await server.callApi('POST', `${path}/approve`, { user: admin, body });
}
