import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function MediaPermissionNotice({ isAllowed }: { isAllowed: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isAllowed) {
    return <Notice tone="success" icon="videocam-outline" message={t('booking.media.allowed')} />;
  }
  return <Notice tone="error" icon="videocam-off-outline" message={t('booking.media.forbidden')} />;
}
