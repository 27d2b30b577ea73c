import { useTranslation } from 'react-i18next';
import { useAppStore, useServices } from '../context/ServicesContext.js';
import { useBusyAction } from './use-busy-action.js';
import { useDescribeCovered } from './use-describe-covered.js';

/** The one most urgent thing about sync that the user would otherwise get wrong, if any. */
export const useSyncNotice = () => {
  const { t } = useTranslation();
  const { auth, lateZones, sync } = useServices();
  const describeCovered = useDescribeCovered();
  const erasure = useAppStore('auth', (state) => state.erasure);
  const erased = useAppStore('lateZones', (state) => state.erased);
  const hasFailed = useAppStore('sync', ({ error }) => error !== null);
  const areZonesDue = useAppStore('preferences', (it) => it.isLoaded && !it.haveZonesArrived);
  const [handleSync] = useBusyAction(sync.syncNow);
  const needsSync = { tone: 'warning', actionLabel: t('settings.sync.now'), onAction: handleSync };

  if (areZonesDue && hasFailed) {
    return {
      ...needsSync,
      icon: 'shield-outline',
      title: t('sync.notArrived.title'),
      message: t('sync.notArrived.message'),
    };
  }
  if (erasure === 'unknown' && hasFailed) {
    return { ...needsSync, message: t('sync.erasure.unknown') };
  }
  if (erasure === 'notDone') {
    return {
      tone: 'warning',
      message: t('sync.erasure.notDone'),
      onDismiss: () => auth.noteErasure(null),
    };
  }
  if (!erased) return null;
  return {
    tone: 'success',
    icon: 'shield-checkmark-outline',
    message: t('sync.arrived', { things: describeCovered(erased) }),
    onDismiss: lateZones.dismiss,
  };
};
