import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function AdminLookupScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="AdminLookup" />
    </Screen>
  );
}
