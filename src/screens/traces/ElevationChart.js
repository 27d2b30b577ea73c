import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';
import { clamp } from '../../rules/clamp.js';
import { elevationExtent, samplesWithin } from '../../rules/track/drawing.js';
import { keptRanges } from '../../rules/track/ranges.js';
import ElevationPlot from './ElevationPlot.js';
import { usePacedRead } from './use-paced-read.js';

const SCREEN_READER_STEPS = 20;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A trace's elevation by distance. With `onPick`, a drag or a screen reader picks a sample. */
const ElevationChart = ({ trace, picked, onPick, height }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { review } = useServices();
  const format = useFormat();
  const { data, error } = usePacedRead(
    ['profile', trace.trackKey, trace.storedPointCount, trace.trim],
    async () => {
      const samples = await review.readProfile(trace);
      const runs = keptRanges(trace).map((range) => samplesWithin(samples, range));
      return { profile: samples, keptRuns: runs.filter((run) => run.length > 0) };
    },
  );
  const { profile, keptRuns = [] } = data ?? {};
  const kept = keptRuns.flat();

  if (error) return <AppText variant="secondary">{describeError(t, error)}</AppText>;
  if (profile?.length === 0) return <AppText variant="secondary">{t('traces.chart.none')}</AppText>;
  if (kept.length === 0) {
    return (
      <View style={styles.chart}>
        <AppText variant="secondary">{t('traces.chart.title')}</AppText>
        <View style={{ height }}>
          {profile && <ElevationPlot profile={profile} keptRuns={keptRuns} height={height} />}
        </View>
      </View>
    );
  }

  const { min, max } = elevationExtent(kept);
  const heights = { lowest: format.length(min), highest: format.length(max) };
  const index = Math.max(0, kept.indexOf(picked));
  const reading = t('traces.chart.reading', {
    height: format.length(kept[index].ele),
    distance: format.distance(kept[index].distanceM - kept[0].distanceM),
  });

  const handleStep = ({ nativeEvent }) => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const next = index + direction * Math.ceil(kept.length / SCREEN_READER_STEPS);
    onPick(kept[clamp(next, 0, kept.length - 1)]);
  };

  const sliderProps = onPick && {
    role: 'slider',
    'aria-valuemin': 0,
    'aria-valuemax': kept.length - 1,
    'aria-valuenow': index,
    'aria-valuetext': reading,
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: handleStep,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('traces.chart.summary', {
        ...heights,
        first: format.length(kept[0].ele),
        last: format.length(kept.at(-1).ele),
      })}
      {...sliderProps}
      style={styles.chart}
    >
      <AppText
        variant="secondary"
        color={picked && colors.accent}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.caption}
      >
        {picked ? reading : t('traces.chart.range', heights)}
      </AppText>
      <ElevationPlot
        profile={profile}
        keptRuns={keptRuns}
        picked={picked}
        height={height}
        onPick={onPick}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  caption: { fontVariant: ['tabular-nums'] },
});

export default ElevationChart;
