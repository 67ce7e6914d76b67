import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WithdrawalSummary } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { BankIcon } from './BankIcon';
import { DisplayAmount } from './DisplayAmount';
import { WithdrawalBadge, WithdrawalHistory } from './WithdrawalStatus';

interface WithdrawalSheetProps {
  withdrawal: WithdrawalSummary;
  onClose: () => void;
}

export function WithdrawalSheet({ withdrawal, onClose }: WithdrawalSheetProps): ReactElement {
  const { t } = useTranslation();
  const bank = t(`wallet.banks.${withdrawal.bankCode}`);
  return (
    <Sheet title={t('wallet.withdrawal.title')} onClose={onClose}>
      <DisplayAmount amountSatang={withdrawal.amountSatang} />
      <ListRow
        leading={<BankIcon bankCode={withdrawal.bankCode} />}
        title={t('wallet.maskedAccount', { bank, digits: withdrawal.accountLastDigits })}
        trailing={<WithdrawalBadge state={withdrawal.state} />}
      />
      <WithdrawalHistory withdrawal={withdrawal} />
    </Sheet>
  );
}
