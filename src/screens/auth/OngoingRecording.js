import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import { useAppStore } from '../../context/ServicesContext.js';
import MapNotices from '../map/MapNotices.js';
import RecordingPanel from '../map/RecordingPanel.js';

/** The trace that was under way when the session ended. Recording needs no token. */
const OngoingRecording = () =>
  useAppStore('recorder', ({ trace }) => trace !== null) && (
    <>
      <Card contentStyle={styles.panel}>
        <RecordingPanel />
      </Card>
      <MapNotices />
    </>
  );

const styles = StyleSheet.create({
  panel: { padding: 0, paddingBottom: 6 },
});

export default OngoingRecording;
