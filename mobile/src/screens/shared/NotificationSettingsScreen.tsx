import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationSettings } from '@/api/generated';
import { NotificationGroupRow } from '@/components/notifications/NotificationGroupRow';
import { NotificationPermissionCard } from '@/components/notifications/NotificationPermissionCard';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useNotificationSettingsQuery } from '@/hooks/notifications/useNotificationSettings';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { openPhoneSettings } from '@/store/phoneSettings';
import { formatIdentifier } from '@/utils/identifiers';

function PhoneSection(): ReactElement {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  return (
    <>
      <SectionHeader title={t('notifications.settings.phone.title')} />
      {permission?.granted ? (
        <ListRow
          icon="notifications-outline"
          title={t('notifications.settings.phone.allowed')}
          subtitle={t('notifications.settings.phone.hint')}
          onPress={openPhoneSettings}
        />
      ) : (
        <NotificationPermissionCard />
      )}
    </>
  );
}

function GroupsSection({ channel, groups }: NotificationSettings): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { email, phone } = useCurrentUser();
  const variant = channel === 'email' || channel === 'sms' ? channel : 'none';
  return (
    <>
      <SectionHeader title={t(`notifications.settings.${variant}.title`)} />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t(`notifications.settings.${variant}.hint`, {
          address: isolateText(formatIdentifier(email ?? phone ?? '')),
        })}
      </Text>
      {groups.map((setting) => (
        <NotificationGroupRow key={setting.group} {...setting} />
      ))}
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useNotificationSettingsQuery();
  return (
    <Screen>
      <Header title={t('notifications.settings.title')} />
      <QueryContent query={settingsQuery}>
        {(settings) => (
          <ScrollContent>
            <PhoneSection />
            <GroupsSection {...settings} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: SPACING.sm },
});
