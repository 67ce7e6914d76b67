import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_REASON_LENGTH } from '@/constants/admin';

interface ReasonFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Who will read the reason. */
  audience: 'staff' | 'applicant' | 'payee' | 'payer' | 'owner';
}

export function ReasonField<Values extends FieldValues>({
  control,
  name,
  audience,
}: ReasonFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateReason(reason: string): string | true {
    return reason.trim() !== '' || t(`admin.reason.${audience}.required`);
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`admin.reason.${audience}.label`)}
      placeholder={t(`admin.reason.${audience}.placeholder`)}
      multiline
      characterLimit={MAX_REASON_LENGTH}
      rules={{ validate: validateReason }}
    />
  );
}
