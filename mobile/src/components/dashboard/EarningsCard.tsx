import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EarningsSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartUnitPicker } from './ChartUnitPicker';
import { type ChartUnit, EarningsChart } from './EarningsChart';

function SecondaryTotal({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <Row accessible isWrapping style={styles.secondaryTotal}>
      <Text variant="caption" color="onDarkSecondary">
        {label}
      </Text>
      <Text variant="captionStrong" color="onDark">
        {amount}
      </Text>
    </Row>
  );
}

export function EarningsSkeleton(): ReactElement {
  return <SkeletonBlock height={220} borderRadius={RADIUS.sheet} />;
}

export function EarningsCard({ query }: { query: UseQueryResult<EarningsSummary> }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const navigation = useNavigation();
  const [unit, setUnit] = useState<ChartUnit>('days');
  const { data: earnings, isError, refetch } = query;

  if (!earnings && isError) {
    return (
      <Column>
        <Notice tone="error" icon="alert-circle" message={t('dashboard.earnings.error')} />
        <Button variant="link" label={t('common.actions.retry')} onPress={refetch} />
      </Column>
    );
  }
  if (!earnings) return <EarningsSkeleton />;

  return (
    <Card variant="totals" style={styles.card}>
      <Row isWrapping style={styles.spreadRow}>
        <Column accessible>
          <Text variant="caption" color="onDarkSecondary">
            {t('dashboard.earnings.month')}
          </Text>
          <Text variant="title" color="onDark">
            {formatBaht(earnings.monthSatang)}
          </Text>
        </Column>
        <Column style={styles.secondaryTotals}>
          <SecondaryTotal
            label={t('common.dates.today')}
            amount={formatBaht(earnings.todaySatang)}
          />
          <SecondaryTotal
            label={t('dashboard.earnings.total')}
            amount={formatBaht(earnings.totalSatang)}
          />
        </Column>
      </Row>
      <EarningsChart unit={unit} periods={earnings[unit]} />
      <Row isWrapping style={styles.spreadRow}>
        <ChartUnitPicker selectedUnit={unit} onSelect={setUnit} />
        <Touchable onPress={() => navigation.navigate('Wallet')} style={styles.walletLink}>
          <Text variant="control" color="accent">
            {t('dashboard.earnings.wallet')}
          </Text>
          <Icon name="chevron-forward" size={16} color="accent" />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  spreadRow: { alignItems: 'flex-start', justifyContent: 'space-between' },
  secondaryTotals: { flex: 1, minWidth: 80 },
  secondaryTotal: { justifyContent: 'flex-end', columnGap: SPACING.xs },
  walletLink: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
});
