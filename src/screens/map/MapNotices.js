import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeStack from '../../components/NoticeStack.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useSyncNotice } from '../../components/use-sync-notice.js';
import { useAppStore, useFormat, useServices } from '../../context/ServicesContext.js';
import { accessProblem } from '../../rules/recording/live-reading.js';
import { useLossesNotice } from './use-losses-notice.js';
import { useObstacleNotice } from './use-obstacle-notice.js';
import { useBatterySettings, useOpenSettings } from './use-open-settings.js';

const useWhileUsingNotice = () => {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const access = useAppStore('position', (position) => position.access);
  const status = useAppStore('recorder', (recorder) => recorder.status);
  const traceId = useAppStore('recorder', ({ trace }) => trace?.id ?? null);
  // Dismissing lasts for one trace: the next one is at risk again.
  const [dismissedTraceId, setDismissedTraceId] = useState();

  const applies = access.permission === 'whileUsing' && !accessProblem(access);
  if (!applies || status === 'paused' || dismissedTraceId === traceId) return null;
  return {
    tone: 'warning',
    title: t('map.access.whileUsingTitle'),
    message: t('map.access.whileUsing'),
    onDismiss: () => setDismissedTraceId(traceId),
    ...openSettings,
  };
};

const useKilledNotice = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const batterySettings = useBatterySettings();
  const notice = useAppStore('recorder', (recorder) => recorder.notice);
  const [onDismiss] = useBusyAction(useServices().recorder.dismissNotice);

  if (!notice) return null;
  return {
    tone: 'warning',
    title: t('map.killed.title'),
    message: t('map.killed.message', { time: format.dateTime(notice.stoppedAtMs) }),
    onDismiss,
    ...batterySettings,
  };
};

/**
 * What the Map has to say, followed by its `others`. "While using" comes before a wait for the GPS,
 * which would hide it just as the phone goes into a pocket.
 */
const MapNotices = ({ others = [] }) => {
  const notices = [
    useKilledNotice(),
    useLossesNotice(),
    useWhileUsingNotice(),
    useObstacleNotice(),
    useSyncNotice(),
  ];
  return <NoticeStack notices={[...notices, ...others]} />;
};

export default MapNotices;
