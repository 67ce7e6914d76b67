import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues, UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { IdentifierFieldKind } from '@/utils/identifiers';

type IdentifierFieldProps<Values extends FieldValues> = { kind: IdentifierFieldKind } & Pick<
  UseControllerProps<Values, FieldPathByValue<Values, string>>,
  'control' | 'name' | 'rules'
> &
  Pick<TextFieldProps, 'returnKeyType' | 'onSubmitEditing'>;

// In a right-to-left field the digit groups of a phone number would swap.
const LEFT_TO_RIGHT: TextStyle = { direction: 'ltr', writingDirection: 'ltr' };

export function IdentifierField<Values extends FieldValues>({
  kind,
  ...fieldProps
}: IdentifierFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t(`auth.signIn.${kind}`)}
      placeholder={kind === 'email' ? 'name@example.com' : '081 234 5678'}
      keyboardType={kind === 'phone' ? 'phone-pad' : 'email-address'}
      autoComplete={kind === 'email' ? 'email' : 'tel'}
      autoCapitalize="none"
      autoCorrect={false}
      contentStyle={LEFT_TO_RIGHT}
      {...fieldProps}
    />
  );
}
