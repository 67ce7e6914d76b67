import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import {
  useNotificationPermission,
  useRequestPermissionMutation,
} from '@/hooks/useNotificationPermission';
import { openPhoneSettings } from '@/store/phoneSettings';

// Larger text needs the card's whole width to keep its words whole.
const MAX_ARTWORK_FONT_SCALE = 1.3;

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const permission = useNotificationPermission();
  const requestMutation = useRequestPermissionMutation();
  if (!permission || permission.granted) return null;

  const action = permission.canAskAgain
    ? { label: t('notifications.permission.turnOn'), onPress: () => requestMutation.mutate() }
    : { label: t('common.actions.openSettings'), onPress: openPhoneSettings };

  return (
    <Card variant="tinted" style={styles.card}>
      <Column isFlexible>
        <Text variant="bodyStrong">{t('notifications.permission.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('notifications.permission.message')}
        </Text>
        <Button {...action} isCompact style={styles.button} />
      </Column>
      {fontScale <= MAX_ARTWORK_FONT_SCALE && <Artwork name="bell" size={56} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  button: { alignSelf: 'flex-start', marginTop: SPACING.md },
});
