import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useWalletQuery } from '@/hooks/money/useWallet';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useColors } from '@/hooks/ui/useTheme';

export function DebtWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const colors = useColors();
  const navigation = useNavigation();
  const wallet = useWalletQuery().data;
  if (!wallet?.isCashBlocked) return null;

  return (
    <Card variant="tinted" style={{ backgroundColor: colors.warningContainer }}>
      <Column>
        <Text role="heading" variant="bodyStrong" color="warning">
          {t('dashboard.debt.title')}
        </Text>
        <Text variant="caption">
          {t('dashboard.debt.message', { amount: formatBaht(wallet.debtSatang) })}
        </Text>
      </Column>
      <Button
        isCompact
        label={t('wallet.debt.settle')}
        requiresNetwork
        onPress={() => navigation.navigate('DebtPayment')}
      />
    </Card>
  );
}
