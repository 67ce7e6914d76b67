import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StaffWithdrawal } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { BankIcon } from '@/components/wallet/BankIcon';
import { WithdrawalBadge } from '@/components/wallet/WithdrawalStatus';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function StaffWithdrawalRow({ withdrawal }: { withdrawal: StaffWithdrawal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatExactBaht, getDisplayName, joinDetails } = useFormatters();
  return (
    <ListRow
      leading={<BankIcon bankCode={withdrawal.bankCode} />}
      title={joinDetails(t('wallet.withdrawal.title'), formatExactBaht(withdrawal.amountSatang))}
      subtitle={getDisplayName(withdrawal.user)}
      trailing={
        <View>
          <WithdrawalBadge state={withdrawal.state} />
        </View>
      }
      onPress={() => navigation.navigate('WithdrawalReview', { withdrawalId: withdrawal.id })}
    />
  );
}
