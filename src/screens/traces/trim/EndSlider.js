import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import Slider from '../../../components/Slider.js';
import { space } from '../../../config/theme.js';

const MAX_NOTCHES = 1000;
const MAX_NUDGE_POINTS = 10;

/** Moves one end of a trim among points 0 to `lastSeq`: roughly by slider, finely by arrows. */
const EndSlider = ({ label, valueText, seq, lastSeq, fillsFromEnd, onChange }) => {
  const { t } = useTranslation();
  const notchCount = Math.min(MAX_NOTCHES, lastSeq);
  const pointsPerNotch = lastSeq / notchCount;
  const nudge = Math.min(MAX_NUDGE_POINTS, Math.round(pointsPerNotch));

  const handleSlide = (notch) => onChange(Math.round(notch * pointsPerNotch));

  return (
    <View>
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="secondary">{valueText}</AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('traces.trim.earlier', { end: label })}
          onPress={() => onChange(seq - nudge)}
        />
        <Slider
          label={label}
          valueText={valueText}
          value={Math.round(seq / pointsPerNotch)}
          fillsFromEnd={fillsFromEnd}
          min={0}
          max={notchCount}
          onSlide={handleSlide}
          onChange={handleSlide}
          style={styles.slider}
        />
        <IconButton
          icon="chevron-forward"
          label={t('traces.trim.later', { end: label })}
          onPress={() => onChange(seq + nudge)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  slider: { flex: 1 },
});

export default EndSlider;
