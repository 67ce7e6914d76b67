import { screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { buildReceipt } from '@test/fixtures/payments';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { ReceiptScreen } from './ReceiptScreen';

async function renderReceipt(overrides) {
  mockApi.onGet('/receipts/receipt-1').reply(200, buildReceipt(overrides));
  await renderScreen(ReceiptScreen, { params: { receiptId: 'receipt-1' } });
  await screen.findByText('Receipt R-000042');
}

it('deducts credit from the lessons', async () => {
  await renderReceipt();

  expect(screen.getAllByText('฿600.00')).toHaveLength(2);
  expect(screen.getByText('−฿200.00')).toBeOnTheScreen();
});

it('lists a refund', async () => {
  await renderReceipt();

  expect(screen.getByText('Refunded to your wallet')).toBeOnTheScreen();
  expect(screen.getByText('฿300.00')).toBeOnTheScreen();
});

it.each([
  ['Repayment', { purpose: 'debt_settlement' }],
  ['Part payment', {}],
  ['Added to your wallet', { walletCreditSatang: 100_000 }],
])('names a payment without lessons %j', async (expectedLabel, overrides) => {
  await renderReceipt({ lessons: [], creditSatang: 0, ...overrides });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('is shared as a PDF that disclaims being a tax invoice', async () => {
  await renderReceipt();

  await pressButton('Share PDF');

  expect(getAdapters().print.sharePdf).toHaveBeenCalledWith({
    name: 'jangwa-R-000042.pdf',
    html: expect.stringContaining('It is not a tax invoice.'),
  });
});
