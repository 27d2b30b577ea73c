import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useAppStore, useFormat } from '../../context/ServicesContext.js';
import { useOpenSettings } from './use-open-settings.js';

const PASSING_PROBLEMS = ['waitingForGps', 'lowAccuracy'];
const SETTINGS_PROBLEMS = ['approximateOnly', 'permissionWithdrawn'];

/** Why a recording is storing nothing, and what would mend it. */
const ProblemBanner = ({ problem, accuracyM }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const openSettings = useOpenSettings();
  const maxAccuracyM = useAppStore('preferences', ({ settings }) => settings.maxAccuracyM);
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
      style={styles.banner}
      {...(SETTINGS_PROBLEMS.includes(problem) && openSettings)}
    />
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});

export default ProblemBanner;
