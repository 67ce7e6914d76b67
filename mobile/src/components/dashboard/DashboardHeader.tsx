import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { getBangkokDate } from '@/utils/dates';

export function DashboardHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getFirstName } = useFormatters();
  const user = useCurrentUser();
  const today = getBangkokDate(useNow());
  return (
    <Row gap="md" style={styles.header}>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {formatDate(today, 'long')}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {t('dashboard.greeting', { name: getFirstName(user) })}
        </Text>
      </Column>
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
