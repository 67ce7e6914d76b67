import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EarningsSummary } from '@/api/generated';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

/** For a totals card. `children` stand beside the month's amount. */
export function EarningsTotals({
  earnings,
  children,
}: PropsWithChildren<{ earnings: EarningsSummary }>): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, joinDetails } = useFormatters();
  return (
    <Column>
      <Row isWrapping style={styles.monthRow}>
        <Column>
          <Text variant="caption" color="onDarkSecondary">
            {t('dashboard.earnings.month')}
          </Text>
          <Text variant="title" color="onDark">
            {formatBaht(earnings.monthSatang)}
          </Text>
        </Column>
        {children}
      </Row>
      <Text variant="caption" color="onDarkSecondary">
        {joinDetails(
          `${t('common.dates.today')} ${formatBaht(earnings.todaySatang)}`,
          `${t('dashboard.earnings.total')} ${formatBaht(earnings.totalSatang)}`,
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  monthRow: { justifyContent: 'space-between' },
});
