import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner.js';
import { useMarkers } from '../../components/markers/use-markers.js';
import Screen from '../../components/Screen.js';
import { column, space } from '../../config/theme.js';
import { useFormat } from '../../context/ServicesContext.js';
import { describeError } from '../../rules/app-error.js';
import { mayBeOnline, mayBeOnlineOutside } from '../../rules/receipts.js';
import MapCheckRow from './check/MapCheckRow.js';
import DetailsForm from './detail/DetailsForm.js';
import MarkersCard from './detail/MarkersCard.js';
import Receipts from './detail/Receipts.js';
import RenameButton from './detail/RenameButton.js';
import StatisticsCard from './detail/StatisticsCard.js';
import TraceActions from './detail/TraceActions.js';
import TraceOverview from './detail/TraceOverview.js';
import UploadBar from './detail/UploadBar.js';
import { useIsCramped } from './detail/use-is-cramped.js';
import WithheldNotice from './detail/WithheldNotice.js';
import TraceGate from './TraceGate.js';
import { useCut } from './use-cut.js';
import { useOnlineRefresh } from './use-online-refresh.js';

const TraceDetail = ({ trace }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const detailsForm = useRef(null);
  const cut = useCut(trace);
  const markers = useMarkers(trace);
  useOnlineRefresh(trace.id);

  // Just after an erasure, the last plan still has the points' old numbers.
  const plan = cut.data?.trace.trackKey === trace.trackKey ? cut.data.plan : null;
  // Where hidden points may have gone all the same, the receipt says so instead.
  const isHiddenPartUnsent = plan && !mayBeOnlineOutside(trace, plan.ranges);
  const trimmedCount = trace.storedPointCount - trace.pointCount;
  const failedRead = [cut, markers].find(({ error }) => error);

  return (
    <Screen
      title={trace.name}
      actions={<RenameButton trace={trace} />}
      contentStyle={styles.content}
      footer={
        !isCramped && <UploadBar trace={trace} submitDetails={() => detailsForm.current.submit()} />
      }
    >
      <TraceOverview trace={trace} cut={cut.data} markers={markers} />
      <View style={styles.cards}>
        {failedRead && (
          <Banner
            tone="error"
            message={describeError(t, failedRead.error)}
            actionLabel={t('traces.detail.reload')}
            onAction={failedRead.reload}
          />
        )}
        {isHiddenPartUnsent && <WithheldNotice plan={plan} isUploaded={mayBeOnline(trace)} />}
        {isHiddenPartUnsent && trimmedCount > 0 && (
          <Banner
            icon="cut-outline"
            message={t('traces.trim.note', {
              count: trimmedCount,
              points: format.count(trimmedCount),
            })}
          />
        )}
        <MapCheckRow traceId={trace.id} cut={cut.data} />
        <TraceActions trace={trace} />
        <Receipts trace={trace} plan={plan} />
        {trace.remoteId === null && <DetailsForm ref={detailsForm} trace={trace} />}
        <StatisticsCard trace={trace} />
        {markers.list.length > 0 && (
          <MarkersCard markers={markers.list} onMarkerPress={markers.open} />
        )}
      </View>
      {markers.sheet}
    </Screen>
  );
};

const TraceDetailScreen = ({ route }) => (
  <TraceGate traceId={route.params.traceId}>
    {(trace) => <TraceDetail key={trace.id} trace={trace} />}
  </TraceGate>
);

const styles = StyleSheet.create({
  // The map fills the width; only the cards keep to a column.
  content: { maxWidth: '100%', padding: 0, gap: 0 },
  cards: { ...column, padding: space.md, gap: space.md },
});

export default TraceDetailScreen;
