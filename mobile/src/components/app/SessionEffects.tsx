import type { ReactNode } from 'react';

import { useBookingEvents } from '@/hooks/useBookings';
import { useSessionSync } from '@/hooks/useSessionSync';
import { useApplicationEvents } from '@/hooks/useTeacherApplication';

/** What runs for the whole signed-in session, whichever screen is open. */
export function SessionEffects({ token }: { token: string }): ReactNode {
  useSessionSync(token);
  useApplicationEvents();
  useBookingEvents();
  return null;
}
