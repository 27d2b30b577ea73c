import { useTranslation } from 'react-i18next';
import { useColors } from '../context/ThemeContext.js';
import { describeError } from '../rules/app-error.js';
import EmptyState from './EmptyState.js';

const ErrorState = ({ title, error, onRetry }) => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      iconColor={colors.error}
      title={title}
      message={describeError(t, error)}
      actionLabel={onRetry && t('common.retry')}
      onAction={onRetry}
    />
  );
};

export default ErrorState;
