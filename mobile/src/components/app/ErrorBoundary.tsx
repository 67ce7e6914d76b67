import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { MessageScreen } from './MessageScreen';

function CrashMessage({
  resetErrorBoundary,
  children,
}: PropsWithChildren<FallbackProps>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function handleRetry(): void {
    // A cached response may have caused the error. The unmounted tree's queries are inactive.
    queryClient.removeQueries({ type: 'inactive' });
    resetErrorBoundary();
  }

  return (
    <MessageScreen
      artwork="construction"
      title={t('common.error.crashTitle')}
      message={t('common.error.crashMessage')}
      action={{ label: t('common.actions.retry'), onPress: handleRetry }}
    >
      {children}
    </MessageScreen>
  );
}

function ScreenCrashMessage(props: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CrashMessage {...props}>
      {navigation.canGoBack() && (
        <Button
          variant="link"
          label={t('common.actions.back')}
          onPress={() => navigation.goBack()}
        />
      )}
    </CrashMessage>
  );
}

/** A navigator's `screenLayout`. A screen that throws leaves the other screens and a call working. */
export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenCrashMessage}>{children}</ErrorBoundary>;
}

/** Catches the rendering errors outside the screens. React itself logs each error. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    // After an error in the first render, the splash screen would cover the message.
    <ErrorBoundary FallbackComponent={CrashMessage} onError={() => SplashScreen.hide()}>
      {children}
    </ErrorBoundary>
  );
}
