import { StyleSheet } from 'react-native';
import { useMarkers } from '../../components/markers/use-markers.js';
import Screen from '../../components/Screen.js';
import { useTraceView } from './detail/use-trace-view.js';
import ElevationChart from './ElevationChart.js';
import TraceGate from './TraceGate.js';
import TraceMap from './TraceMap.js';
import { useCut } from './use-cut.js';

const FullScreenMap = ({ trace }) => {
  const markers = useMarkers(trace);
  const { mapProps, chartProps } = useTraceView(trace, useCut(trace).data);
  return (
    <Screen title={trace.name} scrolls={false} footer={<ElevationChart {...chartProps} />}>
      <TraceMap {...mapProps} markers={markers} style={styles.map} />
      {markers.sheet}
    </Screen>
  );
};

const TraceMapScreen = ({ route }) => (
  <TraceGate traceId={route.params.traceId}>{(trace) => <FullScreenMap trace={trace} />}</TraceGate>
);

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default TraceMapScreen;
