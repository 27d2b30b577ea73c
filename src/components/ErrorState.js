import { useTranslation } from 'react-i18next';
import { colors } from '../config/theme.js';
import { describeError } from '../rules/app-error.js';
import EmptyState from './EmptyState.js';

const ErrorState = ({ title, error, onRetry }) => {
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
