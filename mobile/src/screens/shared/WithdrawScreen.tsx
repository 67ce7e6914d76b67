import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function WithdrawScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Withdraw" />
    </Screen>
  );
}
