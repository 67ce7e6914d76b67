import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useStaffUserQuery } from '@/hooks/admin/useAdmin';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { SuspendSheet } from './SuspensionSheets';

/** Renders nothing unless the account is active. */
export function SuspendUserRow({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const user = useStaffUserQuery(userId).data;
  if (!user || user.suspendedAt || user.deletedAt) return null;

  return (
    <>
      <ListRow
        icon="ban-outline"
        title={t('admin.suspend.label')}
        subtitle={getDisplayName(user)}
        isDestructive
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SuspendSheet user={user} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
