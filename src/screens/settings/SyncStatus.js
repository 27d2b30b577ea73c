import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useFormat, useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';

const ICONS = {
  synced: { name: 'cloud-done-outline', color: 'success' },
  syncing: { name: 'cloud-outline', color: 'info' },
  partly: { name: 'cloud-outline', color: 'warning' },
  failed: { name: 'cloud-offline-outline', color: 'error' },
};

const SyncStatus = () => {
  const colors = useColors();
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useServices();
  const { isSyncing, lastSyncedAt, error, pendingCount, refusedCount, hasLocalOnly } =
    useAppStore('sync');
  const [handleSync] = useBusyAction(sync.syncNow);
  const extent = refusedCount > 0 || hasLocalOnly ? 'partly' : 'synced';
  const outcome = error ? 'failed' : extent;
  const status = isSyncing ? 'syncing' : outcome;

  return (
    <Row
      isPlain
      testID="sync-status"
      leading={<Icon name={ICONS[status].name} color={colors[ICONS[status].color]} />}
      title={t(`settings.sync.states.${status}`)}
      trailing={
        <IconButton
          variant="outlined"
          icon="sync-outline"
          label={t('settings.sync.now')}
          isBusy={isSyncing}
          onPress={handleSync}
        />
      }
    >
      {error && (
        <AppText variant="secondary" color={colors.error}>
          {describeError(t, error)}
        </AppText>
      )}
      {error && pendingCount > 0 && (
        <AppText variant="secondary">{t('settings.sync.waiting', { count: pendingCount })}</AppText>
      )}
      <AppText variant="secondary">
        {lastSyncedAt === null
          ? t('settings.sync.never')
          : t('settings.sync.last', { time: format.dateTime(lastSyncedAt) })}
      </AppText>
    </Row>
  );
};

export default SyncStatus;
