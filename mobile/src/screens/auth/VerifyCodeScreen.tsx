import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isClientError, isNetworkError } from '@/api/errors';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendButton } from '@/components/auth/ResendButton';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { BackButton } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/hooks/useAuth';
import type { ScreenProps } from '@/navigation/types';
import { showSnackbar } from '@/store/snackbar';
import { formatIdentifier } from '@/utils/identifiers';
import { CODE_LENGTH } from '@/utils/signInCodes';

export function VerifyCodeScreen({ route, navigation }: ScreenProps<'VerifyCode'>): ReactElement {
  const { identifier, resendAt } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyMutation = useVerifyCodeMutation(identifier);
  const resendMutation = useRequestCodeMutation();
  const canRetry = isNetworkError(verifyMutation.error);

  function submitCode(completeCode: string): void {
    verifyMutation.mutate(completeCode, {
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
        navigation.setParams({ resendAt: result.resendAt });
        showSnackbar(result.isSent ? t('auth.verify.resent') : t('errors.code_rate_limited'));
      },
    });
  }

  return (
    <Screen>
      <Row style={styles.topBar}>
        <BackButton />
      </Row>
      <ScrollContent>
        <AuthHeading
          artwork="key"
          title={t('auth.verify.title')}
          message={t('auth.verify.message', { destination: formatIdentifier(identifier) })}
        />
        <Column gap="md">
          <CodeInput
            code={code}
            hasError={isClientError(verifyMutation.error)}
            onChange={handleCodeChange}
          />
          <ErrorNotice error={verifyMutation.error ?? resendMutation.error} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { padding: SPACING.sm },
});
