import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithdrawalSummary } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { BankIcon } from './BankIcon';
import { WithdrawalBadge, WithdrawalHistory } from './WithdrawalStatus';

interface WithdrawalSheetProps {
  withdrawal: WithdrawalSummary;
  onClose: () => void;
}

export function WithdrawalSheet({ withdrawal, onClose }: WithdrawalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht } = useFormatters();
  const bank = t(`wallet.banks.${withdrawal.bankCode}`);
  return (
    <Sheet title={t('wallet.withdrawal.title')} onClose={onClose}>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatExactBaht(withdrawal.amountSatang)}
      </Text>
      <ListRow
        leading={<BankIcon bankCode={withdrawal.bankCode} />}
        title={t('wallet.maskedAccount', { bank, digits: withdrawal.accountLastDigits })}
        trailing={<WithdrawalBadge state={withdrawal.state} />}
      />
      <WithdrawalHistory withdrawal={withdrawal} />
    </Sheet>
  );
}
