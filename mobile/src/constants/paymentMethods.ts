import type { PaymentMethod } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  qr: 'qr-code-outline',
  cash: 'cash-outline',
};
