import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Chevron } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TINTS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { WaitingBadge } from './WaitingBadge';

const QUEUES = {
  payments: { routeName: 'PaymentClaimQueue', artwork: 'receipt', tint: TINTS.mint },
  applications: { routeName: 'ApplicationQueue', artwork: 'idCard', tint: TINTS.sky },
  withdrawals: { routeName: 'WithdrawalQueue', artwork: 'purse', tint: TINTS.lemon },
  reports: { routeName: 'ReportQueue', artwork: 'shield', tint: TINTS.peach },
  names: { routeName: 'NameChangeQueue', artwork: 'notebook', tint: TINTS.lavender },
} as const;

interface QueueSummaryRowProps {
  name: keyof typeof QUEUES;
  count: number;
  /** When the oldest item arrived. Null for an empty queue. */
  oldestAt: string | null;
}

// The server stops counting just above this value.
const MAX_EXACT_COUNT = 99;

export function QueueSummaryRow({ name, count, oldestAt }: QueueSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { routeName, artwork, tint } = QUEUES[name];
  const countText = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);

  return (
    <Touchable onPress={() => navigation.navigate(routeName)} style={styles.row}>
      <AdaptiveRow
        isFlexible
        leading={
          <View style={[styles.tile, { backgroundColor: tint }]}>
            <Artwork name={artwork} size={36} />
          </View>
        }
        trailing={count > 0 && <Text variant="subtitle">{countText}</Text>}
      >
        <Text variant="bodyStrong">{t(`admin.home.${name}.title`)}</Text>
        {oldestAt ? (
          <View style={styles.badge}>
            <WaitingBadge since={oldestAt} />
          </View>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('admin.home.emptyQueue')}
          </Text>
        )}
      </AdaptiveRow>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tile: { padding: SPACING.sm, borderRadius: RADIUS.lg },
  badge: { marginTop: SPACING.xs },
}));
