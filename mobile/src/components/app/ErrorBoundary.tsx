import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePersistedQueries } from '../../api/queryPersistence';
import { EmptyState, Screen } from '../ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children with a recovery screen after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  // Cached data may have caused the error, and would cause it again at every launch.
  private readonly resetError = (): void => {
    void deletePersistedQueries().finally(() => this.setState({ hasError: false }));
  };

  override render(): ReactNode {
    return this.state.hasError ? <ErrorFallback onRetry={this.resetError} /> : this.props.children;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
