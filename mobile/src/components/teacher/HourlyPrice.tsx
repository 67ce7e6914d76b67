import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function HourlyPrice({ amountSatang }: { amountSatang: number }): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  return (
    <Row gap="xs" style={styles.price}>
      <Text variant="heading">{formatBaht(amountSatang)}</Text>
      <Text variant="caption" color="textSecondary">
        {t('common.units.perHour')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline' },
});
