import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from '../layout/Screen';

interface State {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          messageKey="errors.crashed"
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
