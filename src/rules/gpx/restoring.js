import { AppError } from '../app-error.js';
import { markersOutside } from '../import/details.js';
import { withRestoredUpload } from '../restored-trace.js';
import { appendSeq, intersectRanges } from '../track/range-sets.js';
import { keptRanges, MIN_TRACE_POINTS, totalLength } from '../track/ranges.js';
import { trimAfterErasure } from '../track/trim.js';
import { createZoneGate } from '../zones.js';
import { damagedBackup } from './backup-format.js';

/**
 * Decides what one file of a backup becomes. `admit` takes each page of its points and returns
 * those to store. `finish` gives the trace's other fields, or throws if there is no trace.
 *
 * Only the user's own backup skips the zone check: its points passed it when they were first
 * stored. Another account's does not choose their visibility either.
 *
 * @param found The GPX reader's findings, once it has reached the points.
 */
export const createRestoring = (found, { zones: ownersZones, ownerId }) => {
  const { trace, pointCount } = found.backup;
  const isOwn = found.backup.ownerId === ownerId;
  const zones = isOwn ? [] : ownersZones;
  const keepOutsideZones = createZoneGate(zones);
  const surviving = [];
  let readCount = 0;

  return {
    admit: (points) => {
      readCount += points.length;
      const kept = keepOutsideZones(points);
      for (const { seq } of kept) appendSeq(surviving, seq);
      return kept;
    },
    finish: () => {
      if (found.pointCount !== pointCount || readCount !== pointCount) throw damagedBackup();
      const inTrim = intersectRanges(
        keptRanges({ ...trace, storedPointCount: pointCount }),
        surviving,
      );
      if (totalLength(inTrim) < MIN_TRACE_POINTS) throw new AppError('files.import.allInZones');
      return {
        ...withRestoredUpload(trace, surviving),
        trim: trimAfterErasure(trace.trim, surviving),
        visibility: isOwn ? trace.visibility : undefined,
        markers: markersOutside(zones, found),
      };
    },
  };
};
