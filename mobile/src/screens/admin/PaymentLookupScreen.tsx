import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function PaymentLookupScreen(): ReactElement {
  return (
    <Screen>
      <Header title="PaymentLookup" />
    </Screen>
  );
}
