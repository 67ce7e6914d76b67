import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { usePaymentDueTexts } from '@/hooks/money/usePaymentDueTexts';

/** Names the dates of a series that a payment leaves out. Renders nothing without any. */
export function TakenDatesNotice({ startTimes }: { startTimes: string[] }): ReactElement | null {
  const { describeTakenDates } = usePaymentDueTexts();
  if (startTimes.length === 0) return null;
  return <Notice tone="warning" icon="calendar-outline" message={describeTakenDates(startTimes)} />;
}
