import { Mutex } from 'async-mutex';
import { mayBeOnlineIn, mayBeOnlineOutside, receiptsCrossing } from '../../rules/receipts.js';
import { TOPICS } from '../../rules/topics.js';
import { MIN_TRACE_POINTS, totalLength, wholeRange } from '../../rules/track/ranges.js';
import { circlesWithin, isInside } from '../../rules/zones.js';
import { deleteMarker, selectOwnerMarkers } from '../storage/marker-table.js';
import { selectTrace, selectTraces, updateTrace } from '../storage/trace-table.js';
import { cutByCircles } from './cut-by-circles.js';
import { erasePointsOutside } from './erase-points.js';
import { pageThrough } from './page-through.js';

/** Such a trace is erased whole, with all its markers. */
const isLeftTooShort = (trace, surviving) =>
  trace.state === 'finished' && totalLength(surviving) < MIN_TRACE_POINTS;

/** Finds and erases what was stored under a zone before the zone was made. */
export const createZoneCleanup = ({ ownerId, storage, recorder }) => {
  const queue = new Mutex();

  const rangesOutside = async (trace, zone) => {
    const whole = wholeRange(trace);
    // The bounds of a trimmed trace leave out its ends, so they prove nothing.
    const isClear =
      !trace.bounds || (!trace.trim && circlesWithin([zone], trace.bounds).length === 0);
    return isClear ? [whole] : (await cutByCircles(storage, trace, whole, [zone])).ranges;
  };

  const findCovered = async (zone) => {
    const allMarkers = await storage.read((sql) => selectOwnerMarkers(sql, ownerId));
    const markers = allMarkers.filter((marker) => isInside(zone, marker));
    const markedIds = new Set(markers.map((marker) => marker.traceId));
    const covered = { markers, traces: [], uploadedTraces: [], pointCount: 0, damage: null };
    const listPage = (page) =>
      storage.read((sql) => selectTraces(sql, ownerId, { ...page, withActive: true }));
    for await (const trace of pageThrough(listPage)) {
      const outside = await rangesOutside(trace, zone).catch((error) => {
        // One damaged trace must not keep the zone's points in all the others.
        if (error.code !== 'storage.traceDamaged') throw error;
        covered.damage = error;
        return null;
      });
      if (!outside) continue;
      const count = trace.storedPointCount - totalLength(outside);
      if (mayBeOnlineIn(trace, zone, outside)) covered.uploadedTraces.push(trace);
      covered.pointCount += count;
      if (count > 0 && isLeftTooShort(trace, outside)) {
        const isAlsoLost = (marker) => marker.traceId === trace.id && !isInside(zone, marker);
        markers.push(...allMarkers.filter(isAlsoLost));
      }
      if (count > 0 || markedIds.has(trace.id)) covered.traces.push(trace);
    }
    return covered;
  };

  /** Erasing takes away the points that show an upload to cross the zone, but not the upload. */
  const noteCrossing = (reference, zone) =>
    storage.remove([], async (sql) => {
      const trace = await selectTrace(sql, reference);
      if (trace) await updateTrace(sql, trace, { receipts: receiptsCrossing(trace, zone) });
    });

  const erasePoints = async (reference, zone, onProgress) => {
    const trace = await storage.read((sql) => selectTrace(sql, reference));
    if (!trace) return;
    const surviving = await rangesOutside(trace, zone);
    const survivorCount = totalLength(surviving);
    if (survivorCount === trace.storedPointCount) return;
    if (zone.id && mayBeOnlineOutside(trace, surviving)) await noteCrossing(trace, zone);
    if (isLeftTooShort(trace, surviving)) await storage.eraseTrace(trace);
    else await erasePointsOutside(storage, trace, surviving, onProgress);
  };

  const erase = async (zone, onProgress) => {
    const { markers, traces, damage } = await findCovered(zone);
    const topics = [...new Set(markers.map(({ traceId }) => traceId))].map(TOPICS.markers);
    await storage.remove(topics, async (sql) => {
      for (const { traceId, id } of markers) await deleteMarker(sql, { ownerId, id: traceId }, id);
    });
    for (const [index, trace] of traces.entries()) {
      const showProgress = (fraction) => onProgress?.((index + fraction) / traces.length);
      await recorder.holdFixesFor(trace, () => erasePoints(trace, zone, showProgress));
    }
    if (damage) throw damage;
  };

  return {
    survey: async (zone) => {
      const { markers, damage, ...covered } = await findCovered(zone);
      return { ...covered, markerCount: markers.length };
    },
    erase: (zone, { onProgress } = {}) =>
      queue.runExclusive(() => erase(zone, onProgress).finally(storage.emptyLog)),
  };
};
