import type { ReactNode } from 'react';

import { useBookingEvents } from '@/hooks/useBookings';
import { useSessionSync } from '@/hooks/useSessionSync';

/** What runs for the whole signed-in session, whichever screen is open. */
export function SessionEffects({ token }: { token: string }): ReactNode {
  useSessionSync(token);
  useBookingEvents();
  return null;
}
