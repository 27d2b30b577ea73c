import { useTranslation } from 'react-i18next';
import FailurePage from '../components/FailurePage.js';
import LoadingState from '../components/LoadingState.js';
import { useAsyncRead } from '../components/use-async-read.js';
import { useServices } from '../context/ServicesContext.js';
import { describeError } from '../rules/app-error.js';

/** Starts the services, and shows its children once they are ready. */
const StartupGate = ({ children }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { isLoading, error, reload } = useAsyncRead(() => services.start(), [services]);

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
