import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/Switch';
import { useUpdatePublicPageMutation } from '@/hooks/teaching/usePublicPage';
import { useIsOffline } from '@/store/connectivity';

export function PublicPageRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const updateMutation = useUpdatePublicPageMutation();
  return (
    <SwitchRow
      icon="globe-outline"
      title={t('teacher.invitation.publicPage')}
      subtitle={t('teacher.invitation.publicPageHint')}
      isOn={updateMutation.isPending ? updateMutation.variables : isEnabled}
      disabled={isOffline}
      onChange={updateMutation.mutate}
    />
  );
}
