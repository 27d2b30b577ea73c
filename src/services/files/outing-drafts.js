import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { createZoneGate } from '../../rules/zones.js';

const POINTS_PER_WRITE = 1024;

/** Stored points that belong to no trace yet. */
const createDraft = (traces) => {
  const { key, append, commit, abort } = traces.beginImport();
  const draft = {
    key,
    commit,
    abort,
    pointCount: 0,
    append: async (points) => {
      await append(points);
      draft.pointCount += points.length;
    },
    async *readPages(range) {
      yield* traces.readPages({ trackKey: await key() }, range);
    },
  };
  return draft;
};

/**
 * Stores a file's points as they are read, outside the zones, before it is known which outings they
 * make. Stretches that follow on from each other go into one draft, which as a rule is the outing.
 */
export const createOutingDrafts = ({ traces, zones, pause }) => {
  const drafts = [];
  const placeOfStretch = new Map();
  let keepOutsideZones = null;
  let unwritten = [];

  const beginDraft = () => {
    drafts.push(createDraft(traces));
    return drafts.at(-1);
  };

  const write = async (leastCount) => {
    while (unwritten.length >= leastCount) {
      await drafts.at(-1).append(unwritten.splice(0, POINTS_PER_WRITE));
      await pause();
    }
  };
  const flush = () => write(1);

  const add = async ({ stretch, points }) => {
    if (!placeOfStretch.has(stretch)) {
      if (!stretch.followsOn) {
        await flush();
        beginDraft();
        keepOutsideZones = createZoneGate(zones);
      }
      const draft = drafts.at(-1);
      const fromSeq = draft.pointCount + unwritten.length;
      placeOfStretch.set(stretch, { draft, fromSeq, pointCount: 0 });
    }
    const kept = keepOutsideZones(points);
    placeOfStretch.get(stretch).pointCount += kept.length;
    unwritten = unwritten.concat(kept);
    await write(POINTS_PER_WRITE);
  };

  const joinInOrder = async (places) => {
    const joined = beginDraft();
    for (const [index, { draft, fromSeq, pointCount }] of places.entries()) {
      if (pointCount === 0) continue;
      for await (const page of draft.readPages({ fromSeq, toSeq: fromSeq + pointCount - 1 })) {
        // Each draft numbers its segments from 0, and equal numbers would be joined by a line.
        for (const point of page) point.segment += index * MAX_TRACE_POINTS;
        await joined.append(page);
        await pause();
      }
    }
    return joined;
  };

  const placesOf = ({ stretches }) => stretches.map((stretch) => placeOfStretch.get(stretch));

  /** How many of an outing's points lie outside the zones. */
  const keptCount = (outing) => placesOf(outing).reduce((sum, place) => sum + place.pointCount, 0);

  /** After `flush`, gives a draft with just the points of an outing, in order. */
  const draftOf = async (outing) => {
    const places = placesOf(outing);
    const [{ draft }] = places;
    const isOneDraft = places.every((place) => place.draft === draft);
    return isOneDraft && keptCount(outing) === draft.pointCount ? draft : joinInOrder(places);
  };

  const discardExcept = async (usedDrafts) => {
    for (const draft of drafts) if (!usedDrafts.has(draft)) await draft.abort();
  };

  return { add, flush, keptCount, draftOf, discardExcept };
};
