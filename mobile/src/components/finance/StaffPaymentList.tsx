import { type ReactElement, useState } from 'react';

import type { AdminPayment } from '@/api/generated';
import { Touchable } from '@/components/ui/Touchable';

import { StaffPaymentRow } from './StaffPaymentRow';
import { TransferSheet } from './TransferSheet';

/** A few payments, each of which opens its sheet. */
export function StaffPaymentList({ payments }: { payments: AdminPayment[] }): ReactElement {
  const [openPaymentId, setOpenPaymentId] = useState<string | null>(null);
  const openPayment = payments.find(({ id }) => id === openPaymentId);
  return (
    <>
      {payments.map((payment) => (
        <Touchable key={payment.id} onPress={() => setOpenPaymentId(payment.id)}>
          <StaffPaymentRow payment={payment} />
        </Touchable>
      ))}
      {openPayment && (
        <TransferSheet payment={openPayment} onClose={() => setOpenPaymentId(null)} />
      )}
    </>
  );
}
