import { Component, type ComponentType, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  fallback: ComponentType<{ onRetry: () => void }>;
  children: ReactNode;
}

/** Retrying remounts `children`. The outbox and the sync loop live outside React, and keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { fallback: Fallback, children } = this.props;
    if (this.state.hasError) {
      return <Fallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return children;
  }
}
