import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffUserDetail } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { useRestoreUserMutation, useSuspendUserMutation } from '@/hooks/admin/useAdminMutations';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { Consequence } from './Consequence';
import { ReasonSheet } from './ReasonSheet';

interface SuspensionSheetProps {
  user: StaffUserDetail;
  onClose: () => void;
}

export function SuspendSheet({ user, onClose }: SuspensionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const suspendMutation = useSuspendUserMutation(user.id);
  const name = getDisplayName(user);
  return (
    <ReasonSheet
      title={t('admin.suspend.title', { name })}
      confirmLabel={t('admin.suspend.confirm')}
      successMessage={t('admin.suspend.success', { name })}
      isDestructive
      audience="owner"
      mutation={suspendMutation}
      onClose={onClose}
    >
      <Consequence icon="log-out-outline" text={t('admin.suspend.signOut')} />
      {user.teacherStatus === 'approved' && (
        <Consequence icon="eye-off-outline" text={t('admin.suspend.search')} />
      )}
      <Consequence icon="calendar-outline" text={t('admin.suspend.bookings')} />
      <Consequence icon="wallet-outline" text={t('admin.suspend.wallet')} />
    </ReasonSheet>
  );
}

export function RestoreSheet({ user, onClose }: SuspensionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const restoreMutation = useRestoreUserMutation(user.id);
  const name = getDisplayName(user);
  return (
    <ReasonSheet
      title={t('admin.restore.title', { name })}
      confirmLabel={t('admin.restore.confirm')}
      successMessage={t('admin.restore.success', { name })}
      mutation={restoreMutation}
      onClose={onClose}
    >
      <Text>{t('admin.restore.message')}</Text>
    </ReasonSheet>
  );
}
