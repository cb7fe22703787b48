import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';
import { FullScreenMessage } from './FullScreenMessage';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <FullScreenMessage>
      <EmptyState
        icon="glass-fragile"
        tone="danger"
        title={t('common:error.crashTitle')}
        message={t('common:error.crashMessage')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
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
