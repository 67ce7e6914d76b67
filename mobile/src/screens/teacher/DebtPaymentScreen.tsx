import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function DebtPaymentScreen(): ReactElement {
  return (
    <Screen>
      <Header title="DebtPayment" />
    </Screen>
  );
}
