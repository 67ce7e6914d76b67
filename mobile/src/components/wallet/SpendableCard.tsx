import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface SpendableCardProps {
  amountSatang: number;
  onWithdrawAll: () => void;
}

export function SpendableCard({ amountSatang, onWithdrawAll }: SpendableCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  return (
    <Card variant="tinted">
      <Row gap="sm" isWrapping style={styles.row}>
        <Column accessible style={styles.amount}>
          <Text variant="caption" color="textSecondary">
            {t('wallet.withdraw.available')}
          </Text>
          <Text variant="title">{formatExactBaht(amountSatang)}</Text>
        </Column>
        <Button variant="link" label={t('wallet.withdraw.all')} onPress={onWithdrawAll} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  amount: { maxWidth: '100%' },
});
