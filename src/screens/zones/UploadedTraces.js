import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import { space } from '../../config/theme.js';

const FIRST_NAMED_COUNT = 3;
const FURTHER_NAMED_COUNT = 50;

const UploadedTraces = ({ traces }) => {
  const { t } = useTranslation();
  const [namedCount, setNamedCount] = useState(FIRST_NAMED_COUNT);
  if (traces.length === 0) return null;

  // OpenStreetMap lists a trace by its description, and the app by its name.
  const lines = traces
    .slice(0, namedCount)
    .map(({ name, description }) => `• ${name}${description ? ` (${description})` : ''}`);
  const count = traces.length - lines.length;
  if (count > 0) lines.push(t('zones.erase.more', { count }));
  return (
    <Banner
      tone="warning"
      title={t('zones.erase.uploaded', { count: traces.length })}
      message={lines.join('\n')}
      actionLabel={count > 0 && t('zones.erase.showMore')}
      onAction={() => setNamedCount(namedCount + FURTHER_NAMED_COUNT)}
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
