import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../context/ServicesContext.js';
import FailurePage from './FailurePage.js';

const CrashPage = ({ error, onRecover }) => {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const isRecording = useAppStore('recorder', (recorder) =>
    ['recording', 'autoPaused'].includes(recorder?.status),
  );
  useEffect(() => reportError(error), [reportError, error]);
  return (
    <FailurePage
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      reassurance={isRecording ? t('common.crash.stillRecording') : t('common.crash.dataKept')}
      actionLabel={t('common.crash.recover')}
      onAction={onRecover}
    />
  );
};

/** Catches a screen that fails to draw. The recorder lives outside React, so it carries on. */
class ErrorBoundary extends Component {
  state = { hasFailed: false, error: null };

  static getDerivedStateFromError(error) {
    return { hasFailed: true, error };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <CrashPage error={this.state.error} onRecover={() => this.setState({ hasFailed: false })} />
    );
  }
}

export default ErrorBoundary;
