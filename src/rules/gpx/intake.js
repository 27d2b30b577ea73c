// An intake decides what one GPX file becomes. `admit` takes each page of the file's points and
// returns those to store. `finish` gives the trace's other fields, or throws if there is no trace.
import { AppError } from '../app-error.js';
import { MIN_TRACE_POINTS } from '../track/ranges.js';
import { createZoneFinder, createZoneGate } from '../zones.js';
import { damagedBackup } from './backup-format.js';
import { createContentHash } from './content-hash.js';
import { MAX_NAME_LENGTH, shorten } from './limits.js';
import { waypointToMarker } from './waypoints.js';

const FILE_EXTENSIONS = /(.)(\.gpx)?(\.gz)?$/i;

const markersOutside = (zones, { waypoints, creator }) => {
  const { zoneAt } = createZoneFinder(zones);
  return waypoints
    .map((waypoint) => waypointToMarker(waypoint, creator))
    .filter((marker) => !zoneAt(marker));
};

const whyNoTrace = ({ pointCount, untimedCount }) => {
  const timedCount = pointCount - untimedCount;
  if (pointCount === 0) return 'files.import.noTrack';
  if (timedCount === 0) return 'files.import.noTimes';
  return timedCount < MIN_TRACE_POINTS ? 'files.import.onePoint' : 'files.import.allInZones';
};

const nameFor = ({ trackName, title }, fileName) =>
  shorten(
    (trackName || title || fileName.replace(FILE_EXTENSIONS, '$1')).replace(/\s+/g, ' '),
    MAX_NAME_LENGTH,
  );

const createPlainIntake = (found, { zones, fileName }) => {
  const keepOutsideZones = createZoneGate(zones);
  const hash = createContentHash();
  let keptCount = 0;

  return {
    admit: (points) => {
      // Hashed before the zone check, so that a new zone does not make an old file look new.
      hash.addPoints(points);
      const kept = keepOutsideZones(points);
      keptCount += kept.length;
      return kept;
    },
    finish: () => {
      if (keptCount < MIN_TRACE_POINTS) throw new AppError(whyNoTrace(found));
      const name = nameFor(found, fileName);
      const markers = markersOutside(zones, found);
      return { name, importedName: name, markers, contentHash: hash.finish(found) };
    },
  };
};

/**
 * Only the user's own backup skips the zone check: its points passed it when they were first
 * stored. Another account's does not choose their visibility either.
 */
const createBackupIntake = (found, { zones: ownersZones, ownerId }) => {
  const { trace, pointCount } = found.backup;
  const isOwn = found.backup.ownerId === ownerId;
  const zones = isOwn ? [] : ownersZones;
  const keepOutsideZones = createZoneGate(zones);
  const { fromSeq, toSeq } = trace.trim ?? { fromSeq: 0, toSeq: Infinity };
  let beforeTrimCount = 0;
  let inTrimCount = 0;

  return {
    admit: (points) => {
      const kept = keepOutsideZones(points);
      for (const { seq } of kept) {
        if (seq < fromSeq) beforeTrimCount += 1;
        else if (seq <= toSeq) inTrimCount += 1;
      }
      return kept;
    },
    finish: () => {
      if (found.pointCount !== pointCount || found.untimedCount > 0) throw damagedBackup();
      if (inTrimCount < MIN_TRACE_POINTS) throw new AppError(whyNoTrace(found));
      return {
        ...trace,
        trim: trace.trim && { fromSeq: beforeTrimCount, toSeq: beforeTrimCount + inTrimCount - 1 },
        visibility: isOwn ? trace.visibility : undefined,
        markers: markersOutside(zones, found),
      };
    },
  };
};

/** @param found The GPX reader's findings, once it has reached the points. */
export const createIntake = (found, context) =>
  (found.backup ? createBackupIntake : createPlainIntake)(found, context);
