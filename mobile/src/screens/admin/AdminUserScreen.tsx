import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function AdminUserScreen(): ReactElement {
  return (
    <Screen>
      <Header title="AdminUser" />
    </Screen>
  );
}
