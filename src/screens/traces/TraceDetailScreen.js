import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import { useMarkers } from '../../components/markers/use-markers.js';
import NoticeStack from '../../components/NoticeStack.js';
import Screen from '../../components/Screen.js';
import { column, space } from '../../config/theme.js';
import { uploadStatusOf } from '../../rules/receipts.js';
import { awaitsUpload } from '../../rules/upload-holds.js';
import MapCheckRow from './check/MapCheckRow.js';
import DetailsForm from './detail/DetailsForm.js';
import LeftOutRows from './detail/LeftOutRows.js';
import MarkersCard from './detail/MarkersCard.js';
import Receipts from './detail/Receipts.js';
import ShareButton from './detail/ShareButton.js';
import StatisticsCard from './detail/StatisticsCard.js';
import TraceMenu from './detail/TraceMenu.js';
import TraceOverview from './detail/TraceOverview.js';
import UploadBar from './detail/UploadBar.js';
import { useDetailsForm } from './detail/use-details-form.js';
import { useHiddenPart } from './detail/use-hidden-part.js';
import { useRoom } from './detail/use-room.js';
import { useTraceNotices } from './detail/use-trace-notices.js';
import { useExposedEnds } from './ends/use-exposed-ends.js';
import TraceGate from './TraceGate.js';
import { useCut } from './use-cut.js';
import { useOnlineRefresh } from './use-online-refresh.js';

/** The form is next to Upload, except where its words may not be the ones that count. */
const placeOfForm = (trace, room) => {
  if (trace.remoteId !== null) return null;
  if (trace.uploadHold !== null) return 'last';
  if (uploadStatusOf(trace) === 'unanswered') return 'underReceipt';
  return room.pinsForm ? 'footer' : 'underMap';
};

const TraceDetail = ({ trace }) => {
  const { t } = useTranslation();
  const room = useRoom();
  const detailsForm = useRef(null);
  const cut = useCut(trace);
  const markers = useMarkers(trace);
  useOnlineRefresh(trace.id);

  // Just after an erasure, the last plan still has the points' old numbers.
  const plan = cut.data?.trace.trackKey === trace.trackKey ? cut.data.plan : null;
  const hidden = useHiddenPart(trace, plan);
  const notices = useTraceNotices(trace, { hidden, reads: [cut, markers] });

  // The form moves when the window or the text changes size, so its state is kept here.
  const details = useDetailsForm(trace);
  const { endsNote, endsSheet } = useExposedEnds([trace.id]);
  const formPlace = placeOfForm(trace, room);
  const form = (
    <View style={styles.form}>
      {awaitsUpload(trace) && endsNote}
      <DetailsForm
        ref={detailsForm}
        details={details}
        isLocked={trace.uploadState === 'uploading'}
      />
    </View>
  );

  return (
    <Screen
      title={trace.name}
      actions={
        <>
          <ShareButton trace={trace} />
          <TraceMenu trace={trace} />
        </>
      }
      contentStyle={styles.content}
      footer={
        room.hasFooter && (
          <>
            {room.noticeHeight > 0 && (
              <NoticeStack notices={notices} style={{ maxHeight: room.noticeHeight }} />
            )}
            {formPlace === 'footer' && form}
            <UploadBar trace={trace} submitDetails={() => detailsForm.current.submit()} />
          </>
        )
      }
    >
      <TraceOverview trace={trace} cut={cut.data} markers={markers} mapHeight={room.mapHeight}>
        {formPlace === 'underMap' && form}
      </TraceOverview>
      <View style={styles.cards}>
        <Receipts trace={trace} plan={plan} />
        {formPlace === 'underReceipt' && <Card title={t('traces.form.ifRetried')}>{form}</Card>}
        <LeftOutRows trace={trace} hidden={hidden} />
        <MapCheckRow traceId={trace.id} cut={cut.data} />
        {markers.list.length > 0 && (
          <MarkersCard markers={markers.list} onMarkerPress={markers.open} />
        )}
        <StatisticsCard trace={trace} />
        {formPlace === 'last' && <Card title={t('traces.form.ifUploaded')}>{form}</Card>}
      </View>
      {endsSheet}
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
  cards: { ...column, padding: space.md, gap: space.sm },
  form: { gap: 8 },
});

export default TraceDetailScreen;
