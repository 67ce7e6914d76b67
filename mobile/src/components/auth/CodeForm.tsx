import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isClientError, isNetworkError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { BackButton } from '@/components/ui/Header';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useRequestCodeMutation } from '@/hooks/account/useAuth';
import { useIdentifierRules } from '@/hooks/account/useIdentifierRules';
import type { CodeRequest } from '@/navigation/types';
import { showSnackbar } from '@/store/snackbar';
import { formatIdentifier } from '@/utils/identifiers';
import { CODE_LENGTH } from '@/utils/signInCodes';

import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  codeRequest: CodeRequest;
  verifyMutation: UseMutationResult<void, Error, string>;
  onVerified?: () => void;
}

/** Fills a screen. It takes the code sent to an identifier, and submits it at the last digit. */
export function CodeForm({ codeRequest, verifyMutation, onVerified }: CodeFormProps): ReactElement {
  const { identifier } = codeRequest;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(codeRequest.resendAt);
  const requiresAccount = useIdentifierRules().isUnlistedPhone(identifier);
  const resendMutation = useRequestCodeMutation();
  const canRetry = isNetworkError(verifyMutation.error);

  function submitCode(completeCode: string): void {
    verifyMutation.mutate(completeCode, {
      onSuccess: onVerified,
      onError(error) {
        // After a network or server failure the code stays, ready for Retry.
        if (isClientError(error)) setCode('');
      },
    });
  }

  function handleCodeChange(newCode: string): void {
    if (verifyMutation.isPending) return;
    verifyMutation.reset();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function handleResend(): void {
    handleCodeChange('');
    resendMutation.mutate(identifier, {
      onSuccess(result) {
        setResendAt(result.resendAt);
        if (!result.isSent) showSnackbar(t('errors.code_rate_limited'));
        else if (!requiresAccount) showSnackbar(t('auth.verify.resent'));
      },
    });
  }

  return (
    <>
      <Row style={styles.topBar}>
        <BackButton />
      </Row>
      <ScrollContent>
        <AuthHeading
          artwork="key"
          title={t('auth.verify.title')}
          message={t(requiresAccount ? 'auth.verify.conditionalMessage' : 'auth.verify.message', {
            destination: formatIdentifier(identifier),
          })}
        />
        <Column gap="md">
          <CodeInput
            code={code}
            hasError={isClientError(verifyMutation.error)}
            onChange={handleCodeChange}
          />
          <ErrorNotice error={verifyMutation.error ?? resendMutation.error} />
          {requiresAccount && (
            <Notice tone="warning" icon="mail" message={t('auth.verify.useEmail')} />
          )}
          <ResendButton
            key={resendAt}
            resendAt={resendAt}
            isLoading={resendMutation.isPending}
            onPress={handleResend}
          />
        </Column>
      </ScrollContent>
      <Footer>
        <Button
          label={t(canRetry ? 'common.actions.retry' : 'common.actions.continue')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyMutation.isPending}
          onPress={() => submitCode(code)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { padding: SPACING.sm },
});
