import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import ProgressBar from '../../components/ProgressBar.js';
import { space } from '../../config/theme.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';

/** The step that a trace's upload is at, with a bar for the steps that can be measured. */
const UploadProgress = ({ traceId }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const progress = useAppStore('uploader', (state) => state.progress[traceId]);
  if (!progress) return null;

  const label = t(`upload.steps.${progress.step}`);
  if (progress.percent !== null) {
    return <ProgressBar label={label} fraction={progress.percent / 100} />;
  }
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.step}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});

export default UploadProgress;
