import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
        (capture.panel ?? <RecordingPanel onSaved={handleSaved} />)
      ) : (
        <RecordButton onStarted={handleStarted} />
      )}
      {capture.bar ?? <PlacesBar view={view} />}
      <BatteryNote visible={isNoteShown} onClose={() => setIsNoteShown(false)} />
    </>
  );
};

export default Dock;
