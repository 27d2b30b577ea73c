import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import { space } from '../../config/theme.js';

const MAX_NAMED_TRACES = 100;

const UploadedTraces = ({ traces }) => {
  const { t } = useTranslation();
  const online = traces.filter((trace) => trace.remoteStatus !== 'gone');
  if (online.length === 0) return null;

  // OpenStreetMap lists a trace by its description, and the app by its name.
  const lines = online
    .slice(0, MAX_NAMED_TRACES)
    .map(({ name, description }) => `• ${name}${description ? ` (${description})` : ''}`);
  const count = online.length - lines.length;
  if (count > 0) lines.push(t('zones.erase.more', { count }));
  return (
    <Banner
      tone="warning"
      title={t('zones.erase.uploaded', { count: online.length })}
      message={lines.join('\n')}
    >
      <AppText variant="secondary" style={styles.advice}>
        {t('zones.erase.removeOnline')}
      </AppText>
    </Banner>
  );
};

const styles = StyleSheet.create({
  advice: { marginTop: space.xs },
});

export default UploadedTraces;
