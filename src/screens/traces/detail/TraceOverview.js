import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import { column, space } from '../../../config/theme.js';
import { useFormat } from '../../../context/ServicesContext.js';
import { themedStyles } from '../../../context/ThemeContext.js';
import ElevationChart from '../ElevationChart.js';
import HeadlineFigures from '../HeadlineFigures.js';
import TraceMap from '../TraceMap.js';
import UploadStatusChip from '../UploadStatusChip.js';
import FiguresNote from './FiguresNote.js';
import { useTraceView } from './use-trace-view.js';

/** The map, then any `children`, then the trace's status, main figures and chart. */
const TraceOverview = ({ trace, cut, markers, mapHeight, children }) => {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { mapProps, chartProps } = useTraceView(trace, cut);

  return (
    <View style={styles.overview}>
      <TraceMap
        // A map frames its trace for the size that it starts with.
        key={mapHeight}
        {...mapProps}
        markers={markers}
        onExpand={() => navigation.navigate('TraceMap', { traceId: trace.id })}
        style={{ height: mapHeight }}
      />
      {children && <View style={styles.part}>{children}</View>}
      <View style={styles.part}>
        <View style={styles.byline}>
          <AppText variant="secondary">{format.dateTime(trace.keptStartedAt)}</AppText>
          <UploadStatusChip trace={trace} />
        </View>
        <HeadlineFigures figures={trace} />
        <FiguresNote trace={trace} />
        <ElevationChart {...chartProps} />
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  overview: { backgroundColor: colors.card },
  part: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
}));

export default TraceOverview;
