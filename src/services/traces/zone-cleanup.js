import { TOPICS, topicsOfTrace } from '../../rules/topics.js';
import {
  MIN_TRACE_POINTS,
  rangeLength,
  totalLength,
  wholeRange,
} from '../../rules/track/ranges.js';
import { circlesWithin, createZoneGate, isInside } from '../../rules/zones.js';
import { deleteMarker, selectOwnerMarkers } from '../storage/marker-table.js';
import { refreshOverview } from '../storage/trace-storage.js';
import { selectTrace, selectTraces, updateTrace } from '../storage/trace-table.js';
import { cutByCircles } from './cut-by-circles.js';
import { pageThrough } from './page-through.js';

/** Where a trim lies once only the `surviving` ranges are left. */
const movedTrim = (trim, surviving) => {
  const countBefore = (seq) =>
    totalLength(
      surviving
        .filter(({ fromSeq }) => fromSeq < seq)
        .map(({ fromSeq, toSeq }) => ({ fromSeq, toSeq: Math.min(toSeq, seq - 1) })),
    );
  const survivorCount = totalLength(surviving);
  // If the zone took all that the trim kept, it closes on the two points beside the zone: dropping
  // it would publish the trimmed ends.
  const endCount = Math.max(
    countBefore(trim.toSeq + 1),
    countBefore(trim.fromSeq) + 1,
    MIN_TRACE_POINTS,
  );
  const toSeq = Math.min(endCount, survivorCount) - 1;
  const moved = {
    fromSeq: Math.min(countBefore(trim.fromSeq), toSeq + 1 - MIN_TRACE_POINTS),
    toSeq,
  };
  return rangeLength(moved) < survivorCount ? moved : null;
};

/** Finds and erases what was stored under a zone before the zone was made. */
export const createZoneCleanup = ({ ownerId, storage, recorder }) => {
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
    const covered = { markers, traces: [], pointCount: 0 };
    const listPage = (page) =>
      storage.read((sql) => selectTraces(sql, ownerId, { ...page, withActive: true }));
    for await (const trace of pageThrough(listPage)) {
      const count = trace.storedPointCount - totalLength(await rangesOutside(trace, zone));
      covered.pointCount += count;
      if (count > 0 || markedIds.has(trace.id)) covered.traces.push(trace);
    }
    return covered;
  };

  /** Writes the survivors to a new track and swaps it in, so a kill in between loses nothing. */
  const replaceTrack = async (trace, { zone, surviving, onPage }) => {
    const track = storage.beginTrack();
    const keepOutside = createZoneGate([zone]);
    try {
      for await (const page of storage.readPages(trace)) {
        await track.append(keepOutside(page));
        onPage(page.length);
      }
      const changes = {
        trackKey: await track.key(),
        trim: trace.trim && movedTrim(trace.trim, surviving),
      };
      await storage.change(topicsOfTrace(trace.id), async (sql) =>
        refreshOverview(sql, await updateTrace(sql, trace, changes)),
      );
    } catch (error) {
      await track.abort();
      throw error;
    }
    await storage.eraseTrack(trace.trackKey);
  };

  const erasePoints = async (reference, zone, onPage) => {
    const trace = await storage.read((sql) => selectTrace(sql, reference));
    if (!trace) return;
    const surviving = await rangesOutside(trace, zone);
    const survivorCount = totalLength(surviving);
    if (survivorCount === trace.storedPointCount) return;
    if (trace.state === 'finished' && survivorCount < MIN_TRACE_POINTS)
      await storage.eraseTrace(trace);
    else await replaceTrack(trace, { zone, surviving, onPage });
  };

  return {
    survey: async (zone) => {
      const { pointCount, markers, traces } = await findCovered(zone);
      const uploadedTraces = traces.filter((trace) => trace.remoteId !== null);
      return { pointCount, markerCount: markers.length, traces, uploadedTraces };
    },
    erase: async (zone, { onProgress } = {}) => {
      const { markers, traces } = await findCovered(zone);
      const topics = traces.map((trace) => TOPICS.markers(trace.id));
      await storage.change(topics, async (sql) => {
        for (const { traceId, id } of markers)
          await deleteMarker(sql, { ownerId, id: traceId }, id);
      });
      const totalCount = traces.reduce((count, trace) => count + trace.storedPointCount, 0);
      let doneCount = 0;
      const onPage = (count) => {
        doneCount += count;
        onProgress?.(Math.min(1, doneCount / totalCount));
      };
      for (const trace of traces) {
        await recorder.holdFixesFor(trace, () => erasePoints(trace, zone, onPage));
      }
      await storage.emptyLog();
    },
  };
};
