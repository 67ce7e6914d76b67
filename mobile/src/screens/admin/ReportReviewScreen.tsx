import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function ReportReviewScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ReportReview" />
    </Screen>
  );
}
