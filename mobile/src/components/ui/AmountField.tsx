import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '@/utils/amounts';

import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface AmountFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the message for an amount that is out of range. */
  validateAmount: (amountSatang: number) => string | true;
}

/** A field for baht, typed in any digits and with either decimal separator. */
export function AmountField<Values extends FieldValues>({
  validateAmount,
  ...fieldProps
}: AmountFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateInput(input: string): string | true {
    const amount = parseAmount(input);
    if ('error' in amount) return t(`common.amount.${amount.error}`);
    return validateAmount(amount.amountSatang);
  }

  return (
    <FormTextField
      inputMode="decimal"
      autoComplete="off"
      rules={{ validate: validateInput }}
      {...fieldProps}
    />
  );
}
