import type { ReactNode } from 'react';

import { NotificationBannerHost } from '@/components/notifications/NotificationBannerHost';
import { useBookingEvents } from '@/hooks/useBookings';
import { useCallEvents } from '@/hooks/useCalls';
import { useChatSync } from '@/hooks/useChatSync';
import { useLessonNoteEvents } from '@/hooks/useLessonNotes';
import { useNotificationEvents } from '@/hooks/useNotificationEvents';
import { useOfflinePreload } from '@/hooks/useOfflinePreload';
import { useSessionSync } from '@/hooks/useSessionSync';
import { useApplicationEvents } from '@/hooks/useTeacherApplication';
import { useTranslationEvents } from '@/hooks/useTranslatedTexts';
import { useWalletEvents } from '@/hooks/useWallet';

/** What runs for the whole signed-in session, whichever screen is open. */
export function SessionEffects({ token }: { token: string }): ReactNode {
  useSessionSync(token);
  useApplicationEvents();
  useBookingEvents();
  useTranslationEvents();
  useChatSync();
  useLessonNoteEvents();
  useCallEvents();
  useNotificationEvents();
  useOfflinePreload();
  useWalletEvents();
  return <NotificationBannerHost />;
}
