import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useWalletQuery } from '@/hooks/money/useWallet';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function WalletRow(): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const navigation = useNavigation();
  const { data: wallet } = useWalletQuery();
  return (
    <ListRow
      icon="wallet-outline"
      title={t('wallet.title')}
      value={wallet && formatBaht(wallet.balanceSatang)}
      onPress={() => navigation.navigate('Wallet')}
    />
  );
}
