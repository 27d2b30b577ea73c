import { useTranslation } from 'react-i18next';
import FailurePage from '../components/FailurePage.js';
import LoadingState from '../components/LoadingState.js';
import { useRead } from '../components/use-read.js';
import { describeError } from '../rules/app-error.js';

/** Starts the services, and shows its children once they are ready. */
const StartupGate = ({ start, children }) => {
  const { t } = useTranslation();
  const { isLoading, error, reload } = useRead(['startUp'], start);

  if (isLoading) return <LoadingState />;
  if (!error) return children;
  return (
    <FailurePage
      title={t('common.startup.title')}
      message={describeError(t, error)}
      reassurance={t('common.startup.dataKept')}
      actionLabel={t('common.retry')}
      onAction={reload}
    />
  );
};

export default StartupGate;
