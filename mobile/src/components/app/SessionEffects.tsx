import type { ReactNode } from 'react';

import { NotificationBannerHost } from '@/components/notifications/NotificationBannerHost';
import { useSessionSync } from '@/hooks/account/useSessionSync';
import { useCallEvents } from '@/hooks/chat/useCalls';
import { useChatSync } from '@/hooks/chat/useChatSync';
import { useDataSync } from '@/hooks/data/useDataSync';
import { useOfflinePreload } from '@/hooks/data/useOfflinePreload';
import { useScreenRefresh } from '@/hooks/data/useScreenRefresh';
import { useNotificationEvents } from '@/hooks/notifications/useNotificationEvents';
import { useTranslationEvents } from '@/hooks/ui/useTranslatedTexts';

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
