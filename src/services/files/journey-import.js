import { AppError } from '../../rules/app-error.js';
import { flawsOf } from '../../rules/gpx/reader.js';
import { contentHashOf } from '../../rules/import/content-hash.js';
import { importedDetails, markersOutside } from '../../rules/import/details.js';
import { createMender } from '../../rules/import/mending.js';
import { whyNoOuting } from '../../rules/import/no-trace.js';
import { originOf } from '../../rules/import/online-match.js';
import { createStretchFinder, findOutings, outingOfMarker } from '../../rules/import/outings.js';
import { MIN_TRACE_POINTS } from '../../rules/track/ranges.js';
import { createOutingDrafts } from './outing-drafts.js';

const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/** Mends a file's points and stores them in `drafts`. Gives its outings, and what was left out. */
const readOutings = async ({ found, pages }, drafts, nowMs) => {
  const mender = createMender({ nowMs });
  const { stretches, split } = createStretchFinder();
  const store = async (points) => {
    for (const part of split(points)) await drafts.add(part);
  };
  let firstInFile;
  for await (const page of pages) {
    firstInFile ??= page[0];
    await store(mender.add(page));
  }
  await store(mender.end());
  await drafts.flush();

  const outings = findOutings(stretches);
  const counts = { ...mender.counts, untimedCount: found.untimedCount };
  counts.wrongTimeCount += sumOf(stretches, 'pointCount') - sumOf(outings, 'pointCount');
  if (outings.length === 0) throw whyNoOuting(found, counts);
  return { outings, counts, firstInFile };
};

const shareOutMarkers = async (markers, outings, pause) => {
  const markersOf = new Map(outings.map((outing) => [outing, []]));
  for (const marker of markers) {
    markersOf.get(outingOfMarker(outings, marker)).push(marker);
    await pause();
  }
  return markersOf;
};

/**
 * Gives a function that stores each outing of an opened GPX file as a trace. Nothing shows until
 * the whole file has been read. It tells `report` of each part of an ImportResult as it is done.
 */
export const createJourneyImport = ({ preferences, traces, journeyCopies, clock }) => {
  const storeOuting = async (outing, draft, { details, markers, importOrigin, pause }) => {
    const identity = { contentHash: contentHashOf(outing), importOrigin };
    const copies = await journeyCopies.find(outing, draft, pause);
    if (copies.length === 0) {
      return { traces: [await draft.commit({ ...details, ...identity, markers })] };
    }
    if (sumOf(copies, 'sharedCount') >= draft.pointCount) return { duplicateCount: 1 };
    const [{ trace, sharedCount }] = copies;
    const losesNothing = copies.length === 1 && sharedCount === trace.storedPointCount;
    const completed =
      losesNothing && (await journeyCopies.replacePoints(trace, draft, { ...identity, markers }));
    return completed ? { completed } : { duplicateCount: 1, shorterCopies: [trace.name] };
  };

  return async (opened, { pause, report }) => {
    const { source, found } = opened;
    const { zones } = await preferences.load();
    const drafts = createOutingDrafts({ traces, zones, pause });
    const usedDrafts = new Set();
    try {
      const { outings, counts, firstInFile } = await readOutings(opened, drafts, clock.nowMs());
      const outside = outings.filter((outing) => drafts.keptCount(outing) >= MIN_TRACE_POINTS);
      if (outside.length === 0) throw new AppError('files.import.allInZones');
      const markersOf = await shareOutMarkers(markersOutside(zones, found), outside, pause);
      const naming = { tracks: outside.map(({ first }) => first.track), fileName: source.name };

      for (const outing of outside) {
        await pause();
        const draft = await drafts.draftOf(outing);
        const details = importedDetails(found, outing.first.track, naming);
        const markers = markersOf.get(outing);
        const importOrigin = originOf(source.name, [outing.first, firstInFile]);
        const outcome = await storeOuting(outing, draft, { details, markers, importOrigin, pause });
        if (!outcome.duplicateCount) usedDrafts.add(draft);
        report(outcome);
      }
      const keptCount = outside.reduce((sum, outing) => sum + drafts.keptCount(outing), 0);
      if (usedDrafts.size > 0)
        report({ ...counts, inZoneCount: sumOf(outings, 'pointCount') - keptCount });
      report({ flaws: flawsOf(found).map((flaw) => ({ name: source.name, ...flaw })) });
    } finally {
      await drafts.discardExcept(usedDrafts);
    }
  };
};
