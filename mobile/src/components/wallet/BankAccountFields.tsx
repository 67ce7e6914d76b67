import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import { ACCOUNT_NUMBER_LENGTH, MAX_ACCOUNT_NAME_LENGTH } from '@/constants/banks';
import { isValidAccountNumber, type WithdrawalFormValues } from '@/utils/withdrawals';

import { BankField } from './BankField';

interface BankAccountFieldsProps {
  control: Control<WithdrawalFormValues>;
}

export function BankAccountFields({ control }: BankAccountFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="gutter">
      <BankField control={control} />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('wallet.account.number')}
        inputMode="numeric"
        autoComplete="off"
        rules={{
          validate: (input) =>
            isValidAccountNumber(input) || t('wallet.account.numberInvalid', ACCOUNT_NUMBER_LENGTH),
        }}
      />
      <FormTextField
        control={control}
        name="accountName"
        label={t('wallet.account.name')}
        hint={t('wallet.account.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        characterLimit={MAX_ACCOUNT_NAME_LENGTH}
        rules={{ validate: (name) => name.trim() !== '' || t('wallet.account.nameRequired') }}
      />
    </Column>
  );
}
