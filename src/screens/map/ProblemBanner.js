import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useAppStore, useFormat } from '../../context/ServicesContext.js';
import { useLiveReading } from './use-live-reading.js';
import { useOpenSettings } from './use-open-settings.js';

const PASSING_PROBLEMS = ['waitingForGps', 'lowAccuracy'];
const SETTINGS_PROBLEMS = ['approximateOnly', 'locationOff', 'permissionWithdrawn'];

/** Why a recording stores nothing, and what would mend it. */
const ProblemBanner = ({ problem }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const openSettings = useOpenSettings();
  const maxAccuracyM = useAppStore('preferences', ({ settings }) => settings.maxAccuracyM);
  const accuracyM = useLiveReading((live) => live.accuracyM);
  const title = t(`map.problems.${problem}`);
  useAnnouncement(title);

  return (
    <Banner
      tone={PASSING_PROBLEMS.includes(problem) ? 'warning' : 'error'}
      title={title}
      message={t(`map.remedies.${problem}`, {
        accuracy: format.length(Math.ceil(accuracyM)),
        limit: format.length(maxAccuracyM),
      })}
      {...(SETTINGS_PROBLEMS.includes(problem) && openSettings)}
    />
  );
};

export default ProblemBanner;
