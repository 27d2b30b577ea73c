import { justAfter, latest } from './sync-items.js';

const CLOCK_TOLERANCE_MS = 60_000;

/** What the server knows of the device behind one request, to put its edits in order. */
export const describeSender = ({ devices }, { origin, sentAt }, nowMs) => {
  const deviceId = origin?.deviceId;
  const appliedSerial = devices.find(({ id }) => id === deviceId)?.serial ?? 0;
  const clockOffsetMs = sentAt ? nowMs - Date.parse(sentAt) : 0;

  /** A time in the future would block later edits. */
  const plausibleTime = (time, offsetMs = 0) => {
    const timeMs = Math.max(0, Date.parse(time) + offsetMs);
    return new Date(timeMs > nowMs + CLOCK_TOLERANCE_MS ? nowMs : timeMs).toISOString();
  };

  const wrote = (stored) => deviceId !== undefined && stored.deviceId === deviceId;
  const hadReceived = (stored, edit) => Date.parse(edit.replaces) >= Date.parse(stored.updatedAt);

  return {
    deviceId,
    appliedSerial,
    plausibleTime,
    wrote,
    hadReceived,
    isRepeating: (edit) => edit.serial <= appliedSerial,

    /** The edit's time on the server's clock. It follows a `stored` value that the device knew. */
    timeOf: (edit, stored) => {
      const time = plausibleTime(edit.updatedAt, clockOffsetMs);
      const knewIt = stored && (wrote(stored) || hadReceived(stored, edit));
      return knewIt ? latest([time, justAfter(stored.updatedAt)]) : time;
    },
  };
};
