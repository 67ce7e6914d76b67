import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffUser } from '@/api/generated';
import { Badge } from '@/components/ui/Badge';

/** Renders nothing for an active account. */
export function AccountStatusBadge({ user }: { user: StaffUser }): ReactElement | null {
  const { t } = useTranslation();
  if (user.deletedAt) return <Badge tone="neutral" label={t('admin.user.deleted')} />;
  if (user.suspendedAt) return <Badge tone="error" icon="ban" label={t('admin.user.suspended')} />;
  return null;
}
