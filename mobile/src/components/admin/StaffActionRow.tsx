import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffActionItem, StaffActionKind } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { IconCircle, type IconCircleProps } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { createEnumTable } from '@/constants/enumTable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

const ACTION_ICONS = createEnumTable<StaffActionKind, IconCircleProps>({
  unknown: { icon: 'ellipsis-horizontal', tone: 'neutral' },
  approve_application: { icon: 'school-outline', tone: 'success' },
  reject_application: { icon: 'school-outline', tone: 'error' },
  approve_name_change: { icon: 'id-card-outline', tone: 'success' },
  reject_name_change: { icon: 'id-card-outline', tone: 'error' },
  approve_withdrawal: { icon: 'cash-outline', tone: 'success' },
  reject_withdrawal: { icon: 'cash-outline', tone: 'error' },
  take_withdrawal: { icon: 'hand-left-outline', tone: 'neutral' },
  take_over_withdrawal: { icon: 'swap-horizontal-outline', tone: 'warning' },
  pay_out_balance: { icon: 'wallet-outline', tone: 'accent' },
  confirm_payment: { icon: 'qr-code-outline', tone: 'accent' },
  reject_payment_claim: { icon: 'qr-code-outline', tone: 'error' },
  resolve_report: { icon: 'flag-outline', tone: 'accent' },
  hide_review: { icon: 'eye-off-outline', tone: 'warning' },
  suspend_user: { icon: 'ban-outline', tone: 'error' },
  restore_user: { icon: 'lock-open-outline', tone: 'success' },
  replace_identifier: { icon: 'key-outline', tone: 'warning' },
});

export function StaffActionRow({ action }: { action: StaffActionItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getDisplayName, joinDetails } = useFormatters();
  const styles = useStyles();

  return (
    <AdaptiveRow style={styles.row} leading={<IconCircle {...ACTION_ICONS[action.kind]} />}>
      <Text variant="bodyStrong">
        {joinDetails(t(`admin.log.kinds.${action.kind}`), getDisplayName(action.affectedUser))}
      </Text>
      {action.resolution && (
        <Text variant="control">{t(`safety.decision.titles.${action.resolution}`)}</Text>
      )}
      {action.reason !== null && <UserText text={action.reason} />}
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          t('admin.log.actor', { name: getDisplayName(action.actor) }),
          formatDateTime(action.createdAt),
        )}
      </Text>
    </AdaptiveRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'flex-start',
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
