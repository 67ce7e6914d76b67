import type { PaymentMethod, ReceiptMethod } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';

import { createEnumTable } from './enumTable';

export const PAYMENT_METHOD_ICONS = createEnumTable<PaymentMethod | ReceiptMethod, IconName>({
  unknown: 'wallet-outline',
  qr: 'qr-code-outline',
  cash: 'cash-outline',
  transfer: 'business-outline',
});
