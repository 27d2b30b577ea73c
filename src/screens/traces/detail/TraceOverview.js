import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText.js';
import { column, space } from '../../../config/theme.js';
import { useFormat, useServices } from '../../../context/ServicesContext.js';
import { themedStyles } from '../../../context/ThemeContext.js';
import { useFindings } from '../check/use-findings.js';
import ElevationChart from '../ElevationChart.js';
import HeadlineFigures from '../HeadlineFigures.js';
import TraceMap from '../TraceMap.js';
import UploadStatusChip from '../UploadStatusChip.js';
import { usePacedRead } from '../use-paced-read.js';
import { useSentPart } from './use-sent-part.js';

const MAP_SHARE_OF_WINDOW = 0.36;
const CHART_HEIGHT = 72;

/** The map, and right under it the chart that moves its dot, so that both are in view at once. */
const TraceOverview = ({ trace, cut, markers }) => {
  const styles = useStyles();
  const { review } = useServices();
  const format = useFormat();
  const { height, fontScale } = useWindowDimensions();
  // Large text makes the header and footer taller, and the map gives way to keep the chart in view.
  const mapHeight = Math.round((height * MAP_SHARE_OF_WINDOW) / Math.sqrt(fontScale));
  const sentPart = useSentPart(trace, cut);
  const findings = useFindings(cut);
  const [pick, setPick] = useState(null);
  // A new trim, or an erasure under a zone, may cut the picked place away.
  const shape = JSON.stringify([trace.trackKey, trace.trim]);
  const picked = pick?.shape === shape ? pick.sample : null;
  const dot = usePacedRead(
    ['point', trace.trackKey, picked?.seq],
    () => picked && review.readPoint(trace, picked.seq),
  );

  return (
    <View style={styles.overview}>
      <TraceMap
        {...sentPart}
        markers={markers}
        stretches={findings?.stretches}
        dot={dot.data}
        style={{ height: mapHeight }}
      />
      <View style={styles.summary}>
        <ElevationChart
          trace={trace}
          picked={picked}
          height={CHART_HEIGHT}
          onPick={(sample) => setPick({ sample, shape })}
        />
        <HeadlineFigures figures={trace} />
        <View style={styles.byline}>
          <AppText variant="secondary">{format.dateTime(trace.keptStartedAt)}</AppText>
          <UploadStatusChip trace={trace} />
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  overview: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  summary: { ...column, gap: 12, padding: space.md, paddingTop: 12 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
}));

export default TraceOverview;
