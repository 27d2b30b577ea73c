import { AppError } from '../../rules/app-error.js';
import { TOPICS } from '../../rules/topics.js';
import { isInside } from '../../rules/zones.js';
import { insertMarkers } from '../storage/marker-table.js';

export const createMarkerInserter =
  ({ storage, preferences, haptics, randomUUID }) =>
  async (recording) => {
    if (!recording?.isListening()) throw new AppError('recorder.markerNeedsRecording');
    const trace = recording.writer.trace();
    const fix = recording.trustedFix();
    const { zones } = await preferences.load();
    if (recording.isInZone() || (fix && zones.some((zone) => isInside(zone, fix)))) {
      throw new AppError('recorder.markerInZone');
    }
    if (!fix) throw new AppError('recorder.noPosition');
    const { timeMs, lat, lon, ele } = fix;
    const marker = { id: randomUUID(), timeMs, lat, lon, ele, preset: null, note: '' };
    await storage.change([TOPICS.markers(trace.id)], (sql) => insertMarkers(sql, trace, [marker]));
    haptics.tick();
    return marker;
  };
