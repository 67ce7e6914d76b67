import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type StaffActionItem, type StaffActionKind } from '@/api/generated';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

const ACTION_ICONS: Record<StaffActionKind, { name: IconName; tone: Tone }> = {
  approve_application: { name: 'school-outline', tone: 'success' },
  reject_application: { name: 'school-outline', tone: 'error' },
  approve_withdrawal: { name: 'cash-outline', tone: 'success' },
  reject_withdrawal: { name: 'cash-outline', tone: 'error' },
  pay_out_balance: { name: 'wallet-outline', tone: 'accent' },
  confirm_payment: { name: 'qr-code-outline', tone: 'accent' },
  resolve_report: { name: 'flag-outline', tone: 'accent' },
  hide_review: { name: 'eye-off-outline', tone: 'warning' },
  suspend_user: { name: 'ban-outline', tone: 'error' },
  restore_user: { name: 'lock-open-outline', tone: 'success' },
};

export function StaffActionRow({ action }: { action: StaffActionItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getDisplayName, joinDetails } = useFormatters();
  const colors = useColors();
  const styles = useStyles();
  const { name, tone } = ACTION_ICONS[action.kind];

  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={name} size={20} color={TONES[tone].foreground} />
      </View>
      <Column isFlexible>
        <Text variant="bodyStrong">
          {joinDetails(t(`admin.log.kinds.${action.kind}`), getDisplayName(action.affectedUser))}
        </Text>
        {action.reason !== null && <Text>{action.reason}</Text>}
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t('admin.log.actor', { name: getDisplayName(action.actor) }),
            formatDateTime(action.createdAt),
          )}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'flex-start',
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADIUS.pill,
  },
}));
