import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useFormat, useServices } from '../../context/ServicesContext.js';
import { accessProblem } from '../../rules/recording/live-reading.js';
import LossesNotice from './LossesNotice.js';
import ProblemBanner from './ProblemBanner.js';
import { useLiveReading } from './use-live-reading.js';
import { useBatterySettings, useOpenSettings } from './use-open-settings.js';

/** The one thing most in the way of recording, now or at the next Record or Resume. */
const ObstacleNotice = () => {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const access = useAppStore('position', (position) => position.access);
  const liveProblem = useLiveReading((live) => live.problem);
  const obstacle = accessProblem(access);
  const problem = liveProblem ?? (obstacle === 'permissionWithdrawn' ? null : obstacle);
  const isDenied = !problem && access.permission === 'denied';
  useAnnouncement(isDenied && t('map.access.deniedTitle'));

  if (problem) return <ProblemBanner problem={problem} />;
  if (!isDenied) return null;
  return (
    <Banner
      tone="error"
      icon="location-outline"
      title={t('map.access.deniedTitle')}
      message={t('map.access.denied')}
      {...openSettings}
    />
  );
};

const WhileUsingNotice = () => {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const access = useAppStore('position', (position) => position.access);
  const status = useAppStore('recorder', (recorder) => recorder.status);
  const traceId = useAppStore('recorder', ({ trace }) => trace?.id ?? null);
  // Dismissing lasts for one trace: the next one is at risk again.
  const [dismissedTraceId, setDismissedTraceId] = useState();

  const applies = access.permission === 'whileUsing' && !accessProblem(access);
  if (!applies || status === 'paused' || dismissedTraceId === traceId) return null;
  return (
    <Banner
      tone="warning"
      title={t('map.access.whileUsingTitle')}
      message={t('map.access.whileUsing')}
      onDismiss={() => setDismissedTraceId(traceId)}
      {...openSettings}
    />
  );
};

const KilledNotice = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const batterySettings = useBatterySettings();
  const notice = useAppStore('recorder', (recorder) => recorder.notice);
  const [handleDismiss] = useBusyAction(useServices().recorder.dismissNotice);

  if (!notice) return null;
  return (
    <Banner
      tone="warning"
      title={t('map.killed.title')}
      message={t('map.killed.message', { time: format.dateTime(notice.stoppedAtMs) })}
      onDismiss={handleDismiss}
      {...batterySettings}
    />
  );
};

/** What a user must know about the recording, most urgent first. */
const RecordingNotices = () => (
  <>
    <KilledNotice />
    <ObstacleNotice />
    <LossesNotice />
    <WhileUsingNotice />
  </>
);

export default RecordingNotices;
