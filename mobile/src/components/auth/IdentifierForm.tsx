import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isNetworkError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useRequestCodeMutation } from '@/hooks/account/useAuth';
import type { CodeRequest } from '@/navigation/types';
import { type IdentifierFieldKind, parseIdentifier } from '@/utils/identifiers';

import { IdentifierField } from './IdentifierField';
import { RateLimitNotice } from './RateLimitNotice';

interface IdentifierFormProps {
  kind: IdentifierFieldKind;
  defaultText?: string;
  /** Returns the message for a well-formed identifier that must get no code. */
  validateIdentifier?: (identifier: string) => string | undefined;
  onCodeRequested: (codeRequest: CodeRequest) => void;
}

/** Takes a phone number or an e-mail address, and sends it a code. */
export function IdentifierForm({
  kind,
  defaultText = '',
  validateIdentifier,
  onCodeRequested,
}: IdentifierFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { typedText: defaultText },
  });
  const codeMutation = useRequestCodeMutation();
  const canRetry = isNetworkError(codeMutation.error);

  const submitForm = handleSubmit(({ typedText }) => {
    if (codeMutation.isPending) return;
    const result = parseIdentifier(typedText, kind);
    if ('error' in result) {
      setError('typedText', { message: t(`auth.signIn.problems.${result.error}`) });
      return;
    }
    const { identifier } = result;
    const message = validateIdentifier?.(identifier);
    if (message) {
      setError('typedText', { message });
      return;
    }
    // A notice would push the button under the keyboard.
    Keyboard.dismiss();
    codeMutation.mutate(identifier, {
      onSuccess({ isSent, resendAt }) {
        if (isSent) onCodeRequested({ identifier, resendAt });
      },
    });
  });

  function clearResult(): void {
    if (!codeMutation.isPending) codeMutation.reset();
  }

  return (
    <Column gap="lg">
      <IdentifierField
        control={control}
        name="typedText"
        kind={kind}
        rules={{ onChange: clearResult }}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={codeMutation.error} />
      {codeMutation.isSuccess && !codeMutation.data.isSent && (
        <RateLimitNotice
          resendAt={codeMutation.data.resendAt}
          onEnterCode={() =>
            onCodeRequested({
              identifier: codeMutation.variables,
              resendAt: codeMutation.data.resendAt,
            })
          }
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
