import { type ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_REASON_LENGTH } from '@/constants/admin';

interface ReasonFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function ReasonField<Values extends FieldValues>(
  fieldProps: ReasonFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('admin.reason.label')}
      placeholder={t('admin.reason.placeholder')}
      multiline
      characterLimit={MAX_REASON_LENGTH}
      rules={{ validate: (reason: string) => reason.trim() !== '' || t('admin.reason.required') }}
      {...fieldProps}
    />
  );
}
