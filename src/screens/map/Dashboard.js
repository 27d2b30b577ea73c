import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Figure from '../../components/Figure.js';
import { space } from '../../config/theme.js';
import { useFormat } from '../../context/ServicesContext.js';
import { NO_VALUE } from '../../rules/format.js';
import StatusBand from './StatusBand.js';
import { useLiveReading } from './use-live-reading.js';

const Reading = ({ name, value, isSmall }) => {
  const { t } = useTranslation();
  const label = t(`map.figures.${name}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value === NO_VALUE ? t('map.noReading') : value}`}
      testID={`figure-${name}`}
      style={styles.reading}
    >
      <Figure value={value} isSmall={isSmall} />
      <AppText variant="caption">{label}</AppText>
    </View>
  );
};

/** The state of the recording and its six figures. */
const Dashboard = ({ trace }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const live = useLiveReading();
  return (
    <View role="region" aria-label={t('map.dashboard')} style={styles.dashboard}>
      <StatusBand />
      <ScrollView tabIndex={0} alwaysBounceVertical={false} indicatorStyle="white">
        <View style={styles.readings}>
          <Reading name="distance" value={format.distance(trace.distanceM)} />
          <Reading name="time" value={format.duration(live.durationS)} />
          <Reading name="speed" value={format.speed(live.speedMps)} />
          <Reading name="elevation" value={format.length(live.ele)} isSmall />
          <Reading name="accuracy" value={format.length(live.accuracyM)} isSmall />
          <Reading name="points" value={format.count(trace.pointCount)} isSmall />
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  dashboard: { flexShrink: 1 },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 8,
    padding: 2,
    paddingTop: space.sm,
  },
  reading: { flexGrow: 1, minWidth: '30%', alignItems: 'center', paddingHorizontal: 2 },
});

export default memo(Dashboard);
