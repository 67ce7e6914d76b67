import type { ReactElement } from 'react';

import type { BookingDetail } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';
import { useAgendaRequest } from '@/hooks/teaching/useAgenda';
import { useRequestWarnings } from '@/hooks/teaching/useRequestWarnings';

/** What the teacher should know before answering the request of `booking`. */
export function RequestNotices({ booking }: { booking: BookingDetail }): ReactElement {
  const { obstacle, warnings } = useRequestWarnings(useAgendaRequest(booking));
  return (
    <>
      {obstacle && <Notice tone="error" icon="alert-circle" message={obstacle} />}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" icon="alert-circle" message={warning} />
      ))}
    </>
  );
}
