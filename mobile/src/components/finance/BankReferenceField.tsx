import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_BANK_REFERENCE_LENGTH } from '@/constants/banks';

interface BankReferenceFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint: string;
}

const PRINTABLE_ASCII = /^[ -~]+$/;

export function BankReferenceField<Values extends FieldValues>(
  fieldProps: BankReferenceFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();

  function validateReference(input: string): string | true {
    const reference = input.trim();
    if (reference === '') return t('finance.reference.required');
    if (reference.length > MAX_BANK_REFERENCE_LENGTH) {
      return t('common.tooLong', { limit: MAX_BANK_REFERENCE_LENGTH });
    }
    return PRINTABLE_ASCII.test(reference) || t('finance.reference.invalid');
  }

  return (
    <FormTextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      rules={{ validate: validateReference }}
      {...fieldProps}
    />
  );
}
