import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function DashboardScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Dashboard" />
    </Screen>
  );
}
