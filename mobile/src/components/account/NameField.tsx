import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';

// The Hangul fillers are letters, but invisible.
const LETTER_OR_DIGIT = /(?!\u115f|\u1160|\u3164|\uffa0)[\p{Letter}\p{Number}]/u;

export function NameField({ control }: { control: Control<{ name: string }> }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      rules={{
        required: t('account.name.required'),
        pattern: { value: LETTER_OR_DIGIT, message: t('account.name.needsLetter') },
      }}
      characterLimit={MAX_NAME_LENGTH}
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
