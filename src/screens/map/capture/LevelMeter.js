import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../../config/theme.js';
import { themedStyles } from '../../../context/ThemeContext.js';

export const LEVEL_COUNT = 32;
const HEIGHT = 64;
const BAR_WIDTH = 4;

/** The last few seconds' loudness, each from 0 to 1, with the newest on the right. */
const LevelMeter = ({ levels }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const heightAt = (index) => Math.max(BAR_WIDTH, HEIGHT * (levels.at(index - LEVEL_COUNT) ?? 0));
  return (
    <View
      accessible
      role="meter"
      aria-label={t('markers.voice.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Math.max(0, ...levels.slice(-10)))}
      style={styles.meter}
    >
      {Array.from({ length: LEVEL_COUNT }, (_, index) => (
        <View key={index} style={[styles.bar, { height: heightAt(index) }]} />
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  meter: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BAR_WIDTH,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.round, backgroundColor: colors.stop },
}));

export default LevelMeter;
