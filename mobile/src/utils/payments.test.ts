import { buildPayment } from '@test/fixtures/payments';

import { getPaymentOutcome } from './payments';

it('does not report a state of a newer server as expired', () => {
  const payment = buildPayment({ state: 'under_review', canRegenerate: true });

  expect(getPaymentOutcome(payment)).toBe('unknownState');
});
