import { StyleSheet, View } from 'react-native';
import { mapColors } from '../../config/theme.js';
import { useAppStore, useFormat } from '../../context/ServicesContext.js';
import { fitScaleBar } from '../../rules/scale-bar.js';
import { metresPerPixel } from '../../rules/track/view.js';
import AppText from '../AppText.js';

const MAX_WIDTH = 120;

const ScaleBar = ({ view }) => {
  const format = useFormat();
  const units = useAppStore('preferences', ({ settings }) => settings.units);
  const pixelM = metresPerPixel(view.center[1], view.zoom);
  const { amount, symbol, widthPx } = fitScaleBar({ pixelM, maxWidthPx: MAX_WIDTH, units });
  return (
    <View aria-hidden style={[styles.bar, { width: widthPx }]}>
      <AppText variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.words}>
        {`${format.count(amount)} ${symbol}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    marginBottom: 4,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: mapColors.darkCasing,
    backgroundColor: mapColors.creditFill,
  },
  words: { fontSize: 11, fontWeight: '600', color: mapColors.darkCasing },
});

export default ScaleBar;
