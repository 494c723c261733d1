import { Component, type PropsWithChildren } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

/**
 * Trying again mounts `children` anew. The store lives above the boundary and keeps its records. So
 * does the app lock, because the recovery screen can share them.
 */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
