import { create } from 'zustand';

import type { NotificationTarget } from '@/api/generated';

/** The target of a link from an e-mail or SMS. It waits here until the user is signed in. */
export const useLinkedTargetStore = create<{ target: NotificationTarget | null }>(() => ({
  target: null,
}));
