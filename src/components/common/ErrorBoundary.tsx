import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render. Retrying mounts it again from its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorState onRetry={() => this.setState({ hasError: false })} />;
  }
}
