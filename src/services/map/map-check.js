import { AppError } from '../../rules/app-error.js';
import { joinBounds } from '../../rules/geo.js';
import { MAX_CELLS_PER_CHECK, listCells } from '../../rules/map-check/cells.js';
import { findingsWithin, withPass } from '../../rules/map-check/passes.js';
import { createStretchFinder } from '../../rules/map-check/stretches.js';
import { indexWays } from '../../rules/map-check/way-index.js';
import { TOPICS } from '../../rules/topics.js';
import { intersectRanges, mergeRanges, subtractRanges } from '../../rules/track/range-sets.js';
import { keptRanges } from '../../rules/track/ranges.js';
import { selectMapCheck, updateMapCheck } from '../storage/map-check-table.js';

const EDITOR_ZOOM = 18;

const cancellation = (signal) =>
  new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(new AppError('network.cancelled')));
  });

const isNarrowed = (trace, narrowing) =>
  JSON.stringify(narrowing?.after) === JSON.stringify(keptRanges(trace));

/** Compares the part of a trace that would be published with OpenStreetMap's ways. */
export const createMapCheck = ({
  config,
  clock,
  storage,
  sync,
  traces,
  review,
  publishing,
  noteShownZones,
  osmMap,
  startPacing,
}) => {
  const readStored = (trace) => storage.read((sql) => selectMapCheck(sql, trace.trackKey));
  const store = (trace, alter) =>
    storage.change([TOPICS.mapCheck(trace.id)], (sql) =>
      updateMapCheck(sql, trace.trackKey, alter),
    );

  const readFindings = async (trace) => {
    const { passes, narrowing } = await readStored(trace);
    const { ranges: published } = await publishing.plan(trace);
    return { published, narrowing, findings: findingsWithin(passes, published) };
  };

  async function* pagesOf(trace, ranges, pace) {
    for (const range of ranges) {
      for await (const points of traces.readPages(trace, range)) {
        yield points;
        await pace();
      }
    }
  }

  /** Judges ranges by ways that are all of the map there, and keeps the result. */
  const compare = async (trace, ranges, ways) => {
    const distanceToMapM = indexWays(ways);
    const pace = startPacing({});
    const found = [];
    for (const range of ranges) {
      const finder = createStretchFinder(distanceToMapM);
      for await (const points of pagesOf(trace, [range], pace)) finder.add(points);
      found.push(finder.finish());
    }
    const pass = { checkedAtMs: clock.nowMs(), ranges, stretches: found.flat() };
    await store(trace, ({ passes }) => ({ passes: withPass(passes, pass) }));
  };

  /** A zone may be added, or arrive from another phone, between one request and the next. */
  const requireStillPublished = async ({ id, trackKey }, ranges) => {
    const trace = await traces.get(id);
    const published = trace?.trackKey === trackKey ? (await publishing.plan(trace)).ranges : [];
    if (subtractRanges(ranges, published).length > 0) throw new AppError('mapCheck.errors.changed');
  };

  /**
   * Checks what is unchecked or else oldest, as far as the cap allows. If it fails or is cancelled,
   * what it had fetched is still judged and kept.
   */
  const check = async (traceId, { onProgress, signal } = {}) => {
    const checkStillHidden = noteShownZones();
    await Promise.race([sync.requireKnownZones(), cancellation(signal)]);
    const trace = await traces.get(traceId);
    if (!trace) throw new AppError('mapCheck.errors.changed');
    const { published, findings } = await readFindings(trace);
    if (published.length === 0) throw new AppError('mapCheck.errors.nothingToCheck');
    await checkStillHidden(trace, { ranges: published, markers: [] });
    const wanted = findings?.toCheckNext ?? published;
    // Whoever checks again has usually just edited the map.
    const afterMs = findings?.unchecked.length === 0 ? findings.checkedAtMs : undefined;
    const cells = await listCells(pagesOf(trace, wanted, startPacing({ signal })));
    const allowed = cells.slice(0, MAX_CELLS_PER_CHECK);
    const replies = [];
    try {
      for (const { bounds } of allowed) {
        await requireStillPublished(trace, wanted);
        replies.push(await osmMap.waysIn(bounds, { signal, afterMs }));
        onProgress?.(replies.length / allowed.length);
      }
    } finally {
      const toSeq = (cells[replies.length]?.fromSeq ?? Infinity) - 1;
      await compare(trace, intersectRanges(wanted, [{ fromSeq: 0, toSeq }]), replies.flat());
    }
  };

  const measure = async (trace, ranges) => {
    const parts = [];
    for (const range of ranges) parts.push(await review.readFigures(trace, range));
    const lengthM = parts.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
    return { lengthM, bounds: parts.map(({ bounds }) => bounds).reduce(joinBounds) };
  };

  /** The stretches, each with its lead-in, as ranges that may be published. */
  const readUnmappedRanges = async (trace) => {
    const { published, findings } = await readFindings(trace);
    const stretches = findings?.stretches ?? [];
    return intersectRanges(mergeRanges(stretches.map(({ withLeadIn }) => withLeadIn)), published);
  };

  return {
    check,
    compare,
    readUnmappedRanges,
    /** What is known of the part that would be published now, or null if nothing is. */
    read: async (trace) => {
      if ((await readStored(trace)).passes.length === 0) return null;
      const { narrowing, findings } = await readFindings(trace);
      return (
        findings && {
          checkedAtMs: findings.checkedAtMs,
          stretches: findings.stretches,
          unchecked:
            findings.unchecked.length > 0 ? await measure(trace, findings.unchecked) : null,
          isNarrowed: isNarrowed(trace, narrowing),
        }
      );
    },
    /** Trims the trace to its stretches, and remembers the trim that it had. */
    narrow: async (trace) => {
      const after = mergeRanges(await readUnmappedRanges(trace));
      await store(trace, ({ narrowing }) => ({
        narrowing: {
          before: isNarrowed(trace, narrowing) ? narrowing.before : keptRanges(trace),
          after,
        },
      }));
      await traces.setTrim(trace.id, after);
    },
    undoNarrowing: async (trace) => {
      const { narrowing } = await readStored(trace);
      if (!isNarrowed(trace, narrowing)) return;
      await traces.setTrim(trace.id, narrowing.before);
      await store(trace, () => ({ narrowing: null }));
    },
    editorUrl: ({ middle: { lat, lon } }) =>
      `${config.osmUrl}/edit?editor=id#map=${EDITOR_ZOOM}/${lat.toFixed(5)}/${lon.toFixed(5)}`,
  };
};
