import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import LoadingState from '../../components/LoadingState.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { describeError } from '../../rules/app-error.js';

/** Takes the place of settings and zones that have not loaded, which must never look like none. */
const PreferencesUnavailable = () => {
  const { t } = useTranslation();
  const { sync } = useServices();
  const error = useAppStore('preferences', (state) => state.error);
  const [isAsking, setIsAsking] = useState(false);
  // A sync begins by reading the phone's copy again.
  const [handleRetry, isRetrying] = useBusyAction(sync.syncNow);
  const [handleRestore, isRestoring] = useBusyAction(sync.restoreFromServer);

  if (!error) return <LoadingState />;
  return (
    <Card>
      <Banner tone="error" message={describeError(t, error)} />
      <Button label={t('common.retry')} isBusy={isRetrying} onPress={handleRetry} />
      <Button
        variant="secondary"
        label={t('settings.restore.action')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('settings.restore.title')}
        message={t('settings.restore.message')}
        confirmLabel={t('settings.restore.confirm')}
        isBusy={isRestoring}
        onConfirm={handleRestore}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
};

export default PreferencesUnavailable;
