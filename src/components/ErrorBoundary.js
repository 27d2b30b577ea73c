import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../context/ServicesContext.js';
import FailurePage from './FailurePage.js';

const CrashPage = ({ onRecover }) => {
  const { t } = useTranslation();
  const isRecording = useAppStore('recorder', ({ status }) =>
    ['recording', 'autoPaused'].includes(status),
  );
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
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashPage onRecover={() => this.setState({ hasFailed: false })} />;
  }
}

export default ErrorBoundary;
