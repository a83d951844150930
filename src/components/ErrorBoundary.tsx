import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `retry` mounts the children again, with fresh state. */
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Contains a render error, which would otherwise terminate a release build. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
