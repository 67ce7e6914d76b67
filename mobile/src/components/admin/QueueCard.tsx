import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TINTS } from '@/constants/theme';

const QUEUES = {
  payments: { routeName: 'PaymentClaimQueue', artwork: 'receipt', tint: TINTS.mint },
  applications: { routeName: 'ApplicationQueue', artwork: 'idCard', tint: TINTS.sky },
  withdrawals: { routeName: 'WithdrawalQueue', artwork: 'purse', tint: TINTS.lemon },
  reports: { routeName: 'ReportQueue', artwork: 'shield', tint: TINTS.peach },
  names: { routeName: 'NameChangeQueue', artwork: 'notebook', tint: TINTS.lavender },
} as const;

interface QueueCardProps {
  name: keyof typeof QUEUES;
  count: number;
}

// The server stops counting just above this value.
const MAX_EXACT_COUNT = 99;

export function QueueCard({ name, count }: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeName, artwork, tint } = QUEUES[name];
  const countText = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
  const isEmpty = count === 0;

  return (
    <Touchable onPress={() => navigation.navigate(routeName)}>
      <Card>
        <AdaptiveRow
          leading={
            <View style={[styles.tile, { backgroundColor: tint }]}>
              <Artwork name={artwork} size={40} />
            </View>
          }
          trailing={
            isEmpty ? (
              <Icon name="checkmark-circle" size={26} color="success" />
            ) : (
              <Text variant="title">{countText}</Text>
            )
          }
        >
          <Text variant="bodyStrong">{t(`admin.home.${name}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {isEmpty ? t('admin.home.emptyQueue') : t(`admin.home.${name}.subtitle`)}
          </Text>
        </AdaptiveRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.sm, borderRadius: RADIUS.lg },
});
