import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import { clamp } from '../rules/clamp.js';
import AppText from './AppText.js';

/** How far a job has come, from 0 to 1, under its label and percentage. */
const ProgressBar = ({ label, fraction }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = Math.round(100 * clamp(fraction || 0, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.words}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label">{t('common.percent', { percent })}</AppText>
      </View>
      <View style={styles.trough}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  progress: { gap: 6 },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1 },
  trough: { borderRadius: radii.round, backgroundColor: colors.trough, overflow: 'hidden' },
  fill: { height: 6, backgroundColor: colors.accent },
}));

export default ProgressBar;
