import { Component } from 'react';

import { Message } from './Message';

/**
 * Shows a way back in place of children that fail to render or to read the notebook.
 * @extends {Component<
 *   { onLeave?: () => void, children: import('react').ReactNode },
 *   { hasFailed: boolean },
 * >}
 */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  leave = () => {
    this.props.onLeave?.();
    this.setState({ hasFailed: false });
  };

  render() {
    return this.state.hasFailed ? (
      <Message
        icon="alert-circle-outline"
        title="Something went wrong"
        detail="This page could not be shown. Nothing in your notebook has changed."
        action={{ label: 'Back to Today', onPress: this.leave }}
      />
    ) : (
      this.props.children
    );
  }
}
