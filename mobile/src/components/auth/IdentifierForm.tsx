import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextStyle } from 'react-native';

import { isNetworkError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useRequestCodeMutation } from '@/hooks/useAuth';
import { useServerConfigQuery } from '@/hooks/useServerConfig';
import { parseIdentifier } from '@/utils/identifiers';

import { RateLimitNotice } from './RateLimitNotice';

// In a right-to-left field the digit groups of a phone number would swap.
const LEFT_TO_RIGHT: TextStyle = { direction: 'ltr', writingDirection: 'ltr' };

/** Takes a phone number or an e-mail address, sends it a code and opens the code screen. */
export function IdentifierForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { typedText: '' } });
  const codeMutation = useRequestCodeMutation();
  const canRetry = isNetworkError(codeMutation.error);
  // The form does not wait for the configuration: the server refuses a method that it lacks.
  const allowsPhone = useServerConfigQuery().data?.signInMethods.includes('phone') ?? true;
  const fieldKind = allowsPhone ? 'phoneOrEmail' : 'email';

  function openCodeScreen(identifier: string, resendAt: number): void {
    navigation.navigate('VerifyCode', { identifier, resendAt });
  }

  const submitForm = handleSubmit(({ typedText }) => {
    if (codeMutation.isPending) return;
    const result = parseIdentifier(typedText, { allowsPhone });
    if ('error' in result) {
      setError('typedText', { message: t(`auth.signIn.problems.${result.error}`) });
      return;
    }
    // A notice would push the button under the keyboard.
    Keyboard.dismiss();
    codeMutation.mutate(result.identifier, {
      onSuccess({ isSent, resendAt }) {
        if (isSent) openCodeScreen(result.identifier, resendAt);
      },
    });
  });

  function clearResult(): void {
    if (!codeMutation.isPending) codeMutation.reset();
  }

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="typedText"
        rules={{ onChange: clearResult }}
        label={t(`auth.signIn.${fieldKind}`)}
        placeholder={allowsPhone ? '081 234 5678' : 'name@example.com'}
        keyboardType="email-address"
        autoComplete={allowsPhone ? 'tel' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        contentStyle={LEFT_TO_RIGHT}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={codeMutation.error} />
      {codeMutation.isSuccess && !codeMutation.data.isSent && (
        <RateLimitNotice
          resendAt={codeMutation.data.resendAt}
          onEnterCode={() => openCodeScreen(codeMutation.variables, codeMutation.data.resendAt)}
        />
      )}
      <Button
        label={t(canRetry ? 'common.actions.retry' : 'auth.signIn.sendCode')}
        isLoading={codeMutation.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}
