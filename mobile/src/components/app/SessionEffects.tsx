import type { ReactNode } from 'react';

import { NotificationBannerHost } from '@/components/notifications/NotificationBannerHost';
import { useCallEvents } from '@/hooks/useCalls';
import { useChatSync } from '@/hooks/useChatSync';
import { useDataSync } from '@/hooks/useDataSync';
import { useNotificationEvents } from '@/hooks/useNotificationEvents';
import { useOfflinePreload } from '@/hooks/useOfflinePreload';
import { useScreenRefresh } from '@/hooks/useScreenRefresh';
import { useSessionSync } from '@/hooks/useSessionSync';
import { useTranslationEvents } from '@/hooks/useTranslatedTexts';

/** What runs for the whole signed-in session, whichever screen is open. */
export function SessionEffects({ token }: { token: string }): ReactNode {
  useSessionSync(token);
  useTranslationEvents();
  useDataSync();
  useScreenRefresh();
  useChatSync();
  useCallEvents();
  useNotificationEvents();
  useOfflinePreload();
  return <NotificationBannerHost />;
}
