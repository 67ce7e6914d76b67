import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Discards the state that may have caused the error. */
  onReset: () => void;
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <EmptyState
        artwork="construction"
        title={t('common.error.crashTitle')}
        message={t('common.error.crashMessage')}
        action={{ label: t('common.actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Replaces a tree that threw while rendering. React itself logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    // After an error in the first render, the splash screen would cover the message.
    SplashScreen.hide();
  }

  handleRetry = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    return this.state.hasError ? <CrashMessage onRetry={this.handleRetry} /> : this.props.children;
  }
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: colors.background,
  },
}));
