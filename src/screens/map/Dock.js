import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import BatteryNote from './BatteryNote.js';
import PlacesBar from './PlacesBar.js';
import RecordButton from './RecordButton.js';
import RecordingPanel from './RecordingPanel.js';

const BATTERY_NOTE = 'batteryNote';

/** The foot of the Map. `capture` is what `useCapture` gives, and has a bar while there is a trace. */
const Dock = ({ capture, view, onStarted }) => {
  const navigation = useNavigation();
  const { preferences } = useServices();
  const [isNoteShown, setIsNoteShown] = useState(false);

  const handleStarted = async () => {
    onStarted();
    if (await preferences.hasSeen(BATTERY_NOTE)) return;
    setIsNoteShown(true);
    await preferences.markSeen(BATTERY_NOTE);
  };
  const handleSaved = ({ id }) => navigation.navigate('TraceDetail', { traceId: id });

  return (
    <>
      {capture.bar ? (
        // Hidden and not removed, so that large figures are still large after a marker.
        <View style={capture.panel ? styles.hidden : styles.shown}>
          <RecordingPanel onSaved={handleSaved} />
        </View>
      ) : (
        <RecordButton onStarted={handleStarted} />
      )}
      {capture.panel}
      {capture.bar ?? <PlacesBar view={view} />}
      <BatteryNote visible={isNoteShown} onClose={() => setIsNoteShown(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  shown: { flexShrink: 1 },
  hidden: { display: 'none' },
});

export default Dock;
