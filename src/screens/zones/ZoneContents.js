import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { useDescribeCovered } from '../../components/use-describe-covered.js';
import { useRead } from '../../components/use-read.js';
import { space } from '../../config/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { describeError } from '../../rules/app-error.js';
import { TOPICS } from '../../rules/topics.js';
import EraseDialog from './EraseDialog.js';
import UploadedTraces from './UploadedTraces.js';

/** What a saved zone came too late for: points on this phone, and uploads that cross it. */
const ZoneContents = ({ zone }) => {
  const { t } = useTranslation();
  const { zoneCleanup } = useServices();
  const describeCovered = useDescribeCovered();
  const [askedAbout, setAskedAbout] = useState(null);
  const key = [...TOPICS.library, 'underZone', zone.id, zone.lat, zone.lon, zone.radiusM];
  const { data: survey, error, reload } = useRead(key, () => zoneCleanup.survey(zone));

  const handleAnswered = (hasErased) => {
    setAskedAbout(null);
    // Erasing only markers changes no trace.
    if (hasErased) reload();
  };

  if (error) {
    return (
      <Banner
        tone="error"
        message={describeError(t, error)}
        actionLabel={t('common.retry')}
        onAction={reload}
      />
    );
  }
  if (!survey) return null;

  const things = describeCovered(survey);
  return (
    <>
      {things && (
        <View style={styles.stored}>
          <AppText variant="secondary" style={styles.words}>
            {t('zones.contents', { things })}
          </AppText>
          <Button
            variant="dangerOutline"
            label={t('zones.erase.confirm')}
            onPress={() => setAskedAbout(survey)}
          />
        </View>
      )}
      <UploadedTraces traces={survey.uploadedTraces} />
      {askedAbout && <EraseDialog zone={zone} survey={askedAbout} onAnswered={handleAnswered} />}
    </>
  );
};

const styles = StyleSheet.create({
  stored: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});

export default ZoneContents;
