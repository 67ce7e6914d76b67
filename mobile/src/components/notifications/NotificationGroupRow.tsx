import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationGroup, NotificationGroupSetting } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/Switch';
import { createEnumTable } from '@/constants/enumTable';
import { useUpdateGroupMutation } from '@/hooks/notifications/useNotificationSettings';
import { useIsOffline } from '@/store/connectivity';

const ICON_BY_GROUP = createEnumTable<NotificationGroup, IconName>({
  unknown: 'notifications-outline',
  bookings: 'calendar-outline',
  payments: 'wallet-outline',
  reminders: 'alarm-outline',
  lesson_day: 'navigate-outline',
  messages: 'chatbubble-outline',
  decisions: 'shield-checkmark-outline',
  staff_queues: 'file-tray-full-outline',
});

export function NotificationGroupRow({ group, isEnabled }: NotificationGroupSetting): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const updateMutation = useUpdateGroupMutation(group);
  return (
    <SwitchRow
      icon={ICON_BY_GROUP[group]}
      title={t(`notifications.settings.groups.${group}`)}
      subtitle={t(`notifications.settings.groupHints.${group}`)}
      isOn={updateMutation.isPending ? updateMutation.variables : isEnabled}
      disabled={isOffline}
      onChange={updateMutation.mutate}
    />
  );
}
