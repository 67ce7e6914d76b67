import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EarningsSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';

import { CompactEarningsChart } from './EarningsChart';
import { EarningsTotals } from './EarningsTotals';

export function EarningsSkeleton(): ReactElement {
  return <SkeletonBlock height={111} borderRadius={RADIUS.sheet} />;
}

export function EarningsCard({ query }: { query: UseQueryResult<EarningsSummary> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsWindowNarrow();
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
    <Touchable
      accessibilityHint={t('dashboard.earnings.title')}
      onPress={() => navigation.navigate('Earnings')}
    >
      <Card variant="totals" style={styles.card}>
        <EarningsTotals earnings={earnings}>
          {!isNarrow && (
            <Row gap="xs" style={styles.chart}>
              <CompactEarningsChart periods={earnings.days} />
              <Icon name="chevron-forward" size={16} color="onDarkSecondary" />
            </Row>
          )}
        </EarningsTotals>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg, paddingEnd: SPACING.md },
  chart: { flexGrow: 1, flexBasis: 80, maxWidth: 128, marginStart: SPACING.sm },
});
