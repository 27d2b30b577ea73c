import { MIN_TRACE_POINTS } from '../../rules/track/ranges.js';
import { countMarkers } from '../storage/marker-table.js';

export const isTooShort = ({ writer }) => writer.trace().storedPointCount < MIN_TRACE_POINTS;

export const wouldLoseMarkers = async (storage, recording) =>
  isTooShort(recording) &&
  (await storage.read((sql) => countMarkers(sql, recording.writer.trace()))) > 0;

/** Gives the finished trace, or null if it was too short and has been discarded. */
export const finishRecording = async (storage, recording) => {
  await recording.save();
  if (isTooShort(recording)) {
    await storage.eraseTrace(recording.writer.trace());
    return null;
  }
  recording.dismissLosses();
  await recording.save(() => ({
    state: 'finished',
    endedAt: recording.recordedUntilMs(),
    killedAtMs: null,
  }));
  return recording.writer.trace();
};
