import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import {
  useNotificationPermission,
  useRequestPermissionMutation,
} from '@/hooks/notifications/useNotificationPermission';
import { openPhoneSettings } from '@/store/phoneSettings';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const requestMutation = useRequestPermissionMutation();
  if (!permission || permission.granted) return null;

  const action = permission.canAskAgain
    ? { label: t('notifications.permission.turnOn'), onPress: () => requestMutation.mutate() }
    : { label: t('common.actions.openSettings'), onPress: openPhoneSettings };

  return (
    <Card variant="tinted" style={styles.card}>
      <AdaptiveRow illustration={<Artwork name="bell" size={56} />}>
        <Text variant="bodyStrong">{t('notifications.permission.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('notifications.permission.message')}
        </Text>
        <Button {...action} isCompact style={styles.button} />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs },
  button: { alignSelf: 'flex-start', marginTop: SPACING.md },
});
