import { useTranslation } from 'react-i18next';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import BackupSection from '../files/BackupSection.js';
import AccountSection from './AccountSection.js';
import DisplaySection from './DisplaySection.js';
import PreferencesUnavailable from './PreferencesUnavailable.js';
import PrivacySection from './PrivacySection.js';
import RecordingSection from './RecordingSection.js';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { config } = useServices();
  const isLoaded = useAppStore('preferences', (state) => state.isLoaded);
  return (
    <Screen title={t('settings.title')}>
      {isLoaded ? (
        <>
          <DisplaySection />
          <RecordingSection />
          <PrivacySection />
        </>
      ) : (
        <PreferencesUnavailable />
      )}
      <BackupSection />
      <AccountSection />
      <Row
        icon="information-circle-outline"
        title={t('settings.about.title')}
        detail={t('settings.about.version', { version: config.appVersion })}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
};

export default SettingsScreen;
