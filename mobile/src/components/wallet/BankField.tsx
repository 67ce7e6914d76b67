import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BankCode } from '@/api/generated';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { BANK_CODES } from '@/constants/banks';
import type { WithdrawalFormValues } from '@/utils/withdrawals';

import { BankIcon } from './BankIcon';

export function BankField({ control }: { control: Control<WithdrawalFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'bankCode',
    rules: { required: t('wallet.account.bankRequired') },
  });

  function selectBank(bankCode: BankCode): void {
    field.onChange(bankCode);
    setIsSheetOpen(false);
  }

  return (
    <Column>
      <SectionLabel text={t('wallet.account.bank')} />
      <ListRow
        leading={<BankIcon bankCode={field.value} />}
        title={field.value ? t(`wallet.banks.${field.value}`) : t('wallet.account.chooseBank')}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {isSheetOpen && (
        <Sheet title={t('wallet.account.chooseBank')} onClose={() => setIsSheetOpen(false)}>
          {BANK_CODES.map((bankCode) => (
            <RadioRow
              key={bankCode}
              leading={<BankIcon bankCode={bankCode} />}
              title={t(`wallet.banks.${bankCode}`)}
              isSelected={bankCode === field.value}
              onSelect={() => selectBank(bankCode)}
            />
          ))}
        </Sheet>
      )}
    </Column>
  );
}
