import type { ReactNode } from 'react';

import { useSessionSync } from '@/hooks/useSessionSync';

/** What runs for the whole signed-in session, whichever screen is open. */
export function SessionEffects({ token }: { token: string }): ReactNode {
  useSessionSync(token);
  return null;
}
