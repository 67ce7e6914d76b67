import type { ReactElement } from 'react';
import {
  Controller,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = TextFieldProps & Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form field. It validates `characterLimit` itself. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({ control, name, rules, ...fieldProps }: FormTextFieldProps<Values, Name>): ReactElement {
  const { t } = useTranslation();
  const limit = fieldProps.characterLimit;
  const maxLength = limit && { value: limit, message: t('common.tooLong', { limit }) };
  return (
    <Controller
      control={control}
      name={name}
      rules={{ maxLength, ...rules }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
