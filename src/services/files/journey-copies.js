import { boundsOverlap } from '../../rules/geo.js';
import { isReplaceable, isSameJourney, isSamePlace } from '../../rules/import/same-journey.js';
import { TOPICS, topicsOfTrace } from '../../rules/topics.js';
import { insertMarkers, selectMarkers } from '../storage/marker-table.js';
import { refreshOverview } from '../storage/trace-storage.js';
import { selectTrace, updateTrace } from '../storage/trace-table.js';
import { selectTrack } from '../storage/track-table.js';
import { countSharedPoints } from './shared-points.js';

/** A recording's start and end are by the phone's clock, and its points' times by the receiver's. */
const CLOCK_MARGIN_MS = 86_400_000;
const BOUNDS_MARGIN_DEG = 1e-4;

/** The traces whose points were taken at the time and in the area of an outing. */
const selectTracesAlong = async (sql, ownerId, { first, last, bounds }) => {
  const rows = await sql.all(
    `SELECT id, summary FROM traces JOIN tracks ON tracks.key = track_key
     WHERE owner_id = ? AND state = 'finished' AND started_at_ms <= ? AND ended_at_ms >= ?`,
    [ownerId, last.timeMs + CLOCK_MARGIN_MS, first.timeMs - CLOCK_MARGIN_MS],
  );
  const area = bounds.map((edge, side) => edge + (side < 2 ? -1 : 1) * BOUNDS_MARGIN_DEG);
  const traces = [];
  for (const row of rows) {
    const summary = JSON.parse(row.summary);
    const isAtSameTime =
      summary?.first.timeMs <= last.timeMs && summary.last.timeMs >= first.timeMs;
    if (isAtSameTime && boundsOverlap(summary.bounds, area)) {
      traces.push(await selectTrace(sql, { ownerId, id: row.id }));
    }
  }
  return traces;
};

/** Recognises, by its points, a journey that the phone already has. */
export const createJourneyCopies = ({ ownerId, storage, randomUUID, reportError }) => {
  /** Resolves to `[{ trace, sharedCount }]`: the traces that hold this outing, or part of it. */
  const find = async (outing, draft, pause) => {
    const copies = [];
    for (const trace of await storage.read((sql) => selectTracesAlong(sql, ownerId, outing))) {
      const stored = {
        pointCount: trace.storedPointCount,
        readPages: (range) => storage.readPages(trace, range),
      };
      const sharedCount = await countSharedPoints(draft, stored, pause);
      if (isSameJourney(sharedCount, draft.pointCount, stored.pointCount)) {
        copies.push({ trace, sharedCount });
      }
    }
    return copies;
  };

  const addMissingMarkers = async (sql, trace, markers) => {
    const present = await selectMarkers(sql, trace);
    const missing = markers.filter(
      (marker) => !present.some((other) => isSamePlace(marker, other)),
    );
    await insertMarkers(
      sql,
      trace,
      missing.map((marker) => ({ ...marker, id: randomUUID() })),
    );
  };

  /**
   * Gives a trace the points of a fuller copy, and keeps what the user wrote. Resolves to the
   * trace, or to null if it is not one whose points may be replaced.
   */
  const replacePoints = async (copy, draft, { markers, ...identity }) => {
    const trackKey = await draft.key();
    const topics = [...topicsOfTrace(copy.id), TOPICS.markers(copy.id)];
    const completed = await storage.change(topics, async (sql) => {
      const current = await selectTrace(sql, copy);
      if (current?.trackKey !== copy.trackKey || !isReplaceable(current)) return null;
      const { first, last, spanMs } = (await selectTrack(sql, trackKey)).summary;
      const times = { startedAt: first.timeMs, endedAt: last.timeMs, durationMs: spanMs };
      await addMissingMarkers(sql, copy, markers);
      return refreshOverview(
        sql,
        await updateTrace(sql, copy, { ...identity, ...times, trackKey }),
      );
    });
    if (completed) await storage.eraseTrack(copy.trackKey).catch(reportError);
    return completed;
  };

  return { find, replacePoints };
};
