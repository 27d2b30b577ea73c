import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import Figure from '../../components/Figure.js';
import Touchable from '../../components/Touchable.js';
import { sizes, textScales } from '../../config/theme.js';
import { useFormat } from '../../context/ServicesContext.js';
import { NO_VALUE } from '../../rules/format.js';
import StatusBand from './StatusBand.js';
import { useLiveReading } from './use-live-reading.js';

/** Rows of figures, with their size on a phone this wide. A narrower one scales them down. */
const FULL_WIDTH = 390;
const COMPACT_ROWS = [
  { size: 21, names: ['distance', 'time', 'speed'] },
  { size: 17, names: ['elevation', 'accuracy', 'points'] },
];
const HANDLEBAR_ROWS = [
  { size: 84, names: ['speed'] },
  { size: 38, names: ['distance', 'time'] },
  { size: 38, names: ['ascent', 'elevation'] },
  { size: 21, names: ['accuracy', 'points'] },
];

const Reading = ({ name, value, size, minWidth }) => {
  const { t } = useTranslation();
  const label = t(`map.figures.${name}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value === NO_VALUE ? t('map.noReading') : value}`}
      testID={`figure-${name}`}
      style={[styles.reading, { minWidth }]}
    >
      <Figure value={value} size={size} />
      <AppText variant="caption" maxFontSizeMultiplier={textScales.figure} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

/** The state of the recording and its figures. A tap makes them large enough for a handlebar. */
const Dashboard = ({ trace }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const live = useLiveReading();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(1, width / FULL_WIDTH);
  const isShort = height < sizes.shortScreen;
  const largeRows = isShort ? HANDLEBAR_ROWS.slice(0, -1) : HANDLEBAR_ROWS;
  const [isLarge, setIsLarge] = useState(false);
  const values = {
    distance: format.distance(trace.distanceM),
    time: format.duration(live.durationS),
    speed: format.speed(live.speedMps),
    ascent: format.length(trace.ascentM),
    elevation: format.length(live.ele),
    accuracy: format.length(live.accuracyM),
    points: format.count(trace.pointCount),
  };

  return (
    <ScrollView
      role="region"
      aria-label={t('map.dashboard')}
      alwaysBounceVertical={false}
      style={styles.dashboard}
    >
      {/* Behind the figures and not around them, so that a screen reader still reads each one. */}
      <Touchable
        aria-label={t('map.largeFigures')}
        aria-expanded={isLarge}
        onPress={() => setIsLarge(!isLarge)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.content, isLarge && !isShort && styles.spaced]}>
        <StatusBand />
        {(isLarge ? largeRows : COMPACT_ROWS).map(({ size, names }) => (
          <View key={names[0]} style={styles.row}>
            {names.map((name) => (
              <Reading
                key={name}
                name={name}
                value={values[name]}
                size={Math.round(size * scale)}
                minWidth={`${Math.floor(99 / names.length)}%`}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  dashboard: { flex: 1 },
  content: { gap: 3, pointerEvents: 'none' },
  spaced: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  reading: { flexGrow: 1, alignItems: 'center' },
  label: { lineHeight: 14 },
});

export default memo(Dashboard);
