import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import { useRead } from '../../components/use-read.js';
import { useServices } from '../../context/ServicesContext.js';
import { TOPICS } from '../../rules/topics.js';

/** Keeps a stored trace current for `children(trace)`, or says why there is none. */
const TraceGate = ({ traceId, children }) => {
  const { t } = useTranslation();
  const { traces } = useServices();
  const { data, error, reload } = useRead(TOPICS.trace(traceId), () => traces.get(traceId));

  if (data) return children(data);
  return (
    <Screen title={t('traces.detail.untitled')}>
      {error && <ErrorState error={error} onRetry={reload} />}
      {!error && data === undefined && <LoadingState />}
      {!error && data === null && (
        <EmptyState icon="trash-outline" message={t('upload.errors.missing')} />
      )}
    </Screen>
  );
};

export default TraceGate;
