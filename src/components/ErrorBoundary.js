import { t } from 'i18next';
import { Component } from 'react';
import Button from './Button';
import StateMessage from './StateMessage';

/** Renders `renderContent(hasRestarted)`, and after a render error offers to mount it afresh. */
export default class ErrorBoundary extends Component {
  state = { hasError: false, hasRestarted: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.renderContent(this.state.hasRestarted);
    return (
      <StateMessage
        icon="alert-circle"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button
          label={t('common.backToHome')}
          onPress={() => this.setState({ hasError: false, hasRestarted: true })}
        />
      </StateMessage>
    );
  }
}
