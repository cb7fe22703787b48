import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from '../ui';
import { FullScreenMessage } from './FullScreenMessage';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function handleRetry() {
    // A stored response may be the cause, and would then crash the app again on every start.
    if (isOnline) queryClient.removeQueries({ type: 'inactive' });
    onRetry();
  }

  return (
    <FullScreenMessage>
      <EmptyState
        icon="glass-fragile"
        tone="danger"
        title={t('common:error.crashTitle')}
        message={t('common:error.crashMessage')}
        action={{ label: t('common:actions.retry'), onPress: handleRetry }}
      />
    </FullScreenMessage>
  );
}

/** Replaces its children with a message after a render error. Retrying remounts them. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}
