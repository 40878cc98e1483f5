import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Message } from './Message';
import { faultOf } from '../../notebook/NotebookError';
import { describeError } from '../language/describeError';

/** @param {{ error: unknown, onLeave: () => void }} props */
function ErrorScreen({ error, onLeave }) {
  const { t } = useTranslation();
  return (
    <Message
      icon="alert-circle-outline"
      title={t('trouble.pageFailed')}
      detail={describeError(t, faultOf(error)) ?? t('trouble.pageFailedDetail')}
      action={{ label: t('trouble.backToToday'), onPress: onLeave }}
    />
  );
}

/**
 * Shows a way back in place of children that fail to render or to read the notebook. React logs
 * the error.
 * @extends {Component<
 *   { onLeave?: () => void, children: import('react').ReactNode },
 *   { error: unknown },
 * >}
 */
export class ErrorBoundary extends Component {
  state = { error: null };

  /** @param {unknown} error */
  static getDerivedStateFromError(error) {
    return { error };
  }

  leave = () => {
    this.props.onLeave?.();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    return error ? <ErrorScreen error={error} onLeave={this.leave} /> : this.props.children;
  }
}
