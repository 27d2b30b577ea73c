import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useAppStore, useFormat } from '../../context/ServicesContext.js';
import { accessProblem } from '../../rules/recording/live-reading.js';
import { useLiveReading } from './use-live-reading.js';
import { useOpenSettings } from './use-open-settings.js';

const PASSING_PROBLEMS = ['waitingForGps', 'lowAccuracy'];
const SETTINGS_PROBLEMS = ['approximateOnly', 'locationOff', 'permissionWithdrawn'];

/** The one thing most in the way of recording, now or at the next Record or Resume. */
export const useObstacleNotice = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const openSettings = useOpenSettings();
  const access = useAppStore('position', (position) => position.access);
  const maxAccuracyM = useAppStore('preferences', ({ settings }) => settings.maxAccuracyM);
  const liveProblem = useLiveReading((live) => live.problem);
  const accuracyM = useLiveReading((live) => live.problem && Math.ceil(live.accuracyM));
  const obstacle = accessProblem(access);
  const problem = liveProblem ?? (obstacle === 'permissionWithdrawn' ? null : obstacle);
  const isDenied = access.permission === 'denied';
  const title = problem ? t(`map.problems.${problem}`) : isDenied && t('map.access.deniedTitle');
  useAnnouncement(title);

  if (problem) {
    return {
      tone: PASSING_PROBLEMS.includes(problem) ? 'warning' : 'error',
      title,
      message: t(`map.remedies.${problem}`, {
        accuracy: format.length(accuracyM),
        limit: format.length(maxAccuracyM),
      }),
      ...(SETTINGS_PROBLEMS.includes(problem) && openSettings),
    };
  }
  if (!isDenied) return null;
  return {
    tone: 'error',
    icon: 'location-outline',
    title,
    message: t('map.access.denied'),
    ...openSettings,
  };
};
