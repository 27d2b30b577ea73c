import { MAX_ZONES } from '@treadline/contract/zone.js';
import { useTranslation } from 'react-i18next';
import NoticeStack from '../../components/NoticeStack.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useSyncNotice } from '../../components/use-sync-notice.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';

const LOOK = { tone: 'warning', icon: 'phone-portrait-outline' };

/** Says why something is only on this phone although syncing works, and what to do about it. */
const useUnsyncedNotice = () => {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { hasLocalOnly, refusedCount } = useAppStore('sync');
  const excessCount = useAppStore('preferences', ({ zones }) => zones.length - MAX_ZONES);
  const [handleResend] = useBusyAction(sync.resendLocalOnly);

  if (excessCount > 0) {
    return { ...LOOK, message: t('sync.overLimit', { count: excessCount, limit: MAX_ZONES }) };
  }
  if (hasLocalOnly) {
    return {
      ...LOOK,
      message: t('settings.sync.localOnly'),
      actionLabel: t('settings.sync.resend'),
      onAction: handleResend,
    };
  }
  return refusedCount > 0 && { ...LOOK, message: t('sync.refused', { count: refusedCount }) };
};

const SyncNotices = () => <NoticeStack notices={[useSyncNotice(), useUnsyncedNotice()]} />;

export default SyncNotices;
