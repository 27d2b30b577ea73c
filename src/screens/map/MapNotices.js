import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import SyncNotice from '../../components/SyncNotice.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useFormat, useServices } from '../../context/ServicesContext.js';
import { useOpenSettings } from './use-open-settings.js';

const AccessNotice = () => {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const permission = useAppStore('position', ({ access }) => access.permission);
  const status = useAppStore('recorder', (recorder) => recorder.status);
  const traceId = useAppStore('recorder', ({ trace }) => trace?.id ?? null);
  // Dismissing lasts for one trace: the next one is at risk again.
  const [dismissedTraceId, setDismissedTraceId] = useState();

  // While the GPS should be running, the dashboard reports a withdrawn permission.
  const isDenied = permission === 'denied' && ['idle', 'paused'].includes(status);
  useAnnouncement(isDenied && t('map.access.deniedTitle'));

  if (isDenied) {
    return (
      <Banner
        tone="error"
        icon="location-outline"
        title={t('map.access.deniedTitle')}
        message={t('map.access.denied')}
        {...openSettings}
      />
    );
  }
  if (permission !== 'whileUsing' || status === 'paused' || dismissedTraceId === traceId)
    return null;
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

const RecorderNotice = () => {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const format = useFormat();
  const openSettings = useOpenSettings();
  const notice = useAppStore('recorder', (state) => state.notice);
  const [handleDismiss] = useBusyAction(recorder.dismissNotice);

  if (!notice) return null;
  if (notice.kind === 'killed') {
    return (
      <Banner
        tone="warning"
        title={t('map.killed.title')}
        message={t('map.killed.message', { time: format.dateTime(notice.stoppedAtMs) })}
        onDismiss={handleDismiss}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="battery-half-outline"
      title={t('map.backgroundGap.title', { gap: format.durationInWords(notice.gapS) })}
      message={t('map.backgroundGap.message')}
      onDismiss={handleDismiss}
      {...openSettings}
    />
  );
};

/** The banners over the map, most urgent first. */
const MapNotices = ({ nearbyNotice, children }) => (
  <>
    <RecorderNotice />
    <AccessNotice />
    <SyncNotice />
    {nearbyNotice && <Banner icon="people-outline" message={nearbyNotice} />}
    {children}
  </>
);

export default MapNotices;
