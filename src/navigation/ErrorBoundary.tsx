import { Component, type ReactNode } from 'react';
import { EmptyView, Page } from '../components/common';
import type { CrashReporter } from '../types/device';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error, and offers to mount `children` again in their initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page>
        <EmptyView
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="That screen stopped working. Your bookings are safe."
          action={{ label: 'Back to the start', onPress: () => this.setState({ hasError: false }) }}
        />
      </Page>
    );
  }
}
