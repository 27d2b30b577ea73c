import { createGlideGauge, mayBeGliding } from '../../rules/recording/glides.js';
import { createTrail } from '../../rules/recording/trail.js';
import { STRAY_REACH_M } from '../../rules/recording/zone-exit.js';
import { rangeLength, wholeRange } from '../../rules/track/ranges.js';
import { circlesWithin, createZoneFinder, isInside } from '../../rules/zones.js';
import { selectPoints } from '../storage/point-table.js';
import { visitStretches } from './visit-stretches.js';

/** An hour of strays in time mode. A longer piece is not even read. */
const MAX_STRAY_POINTS = 3600;
const PAGE_LENGTH = 128;
const KEPT_PAGES = 3;
const POINTS_BESIDE = 64;

/** The pieces of a range that start within a reach. A piece lies in one segment. */
const findPieces = async (storage, trace, range, reaches) => {
  const { zoneAt } = createZoneFinder(reaches);
  const pieces = [];
  let current = { segment: null };

  const add = (first, last) => {
    if (first.segment !== current.segment) {
      current = { segment: first.segment, fromSeq: first.seq, reach: zoneAt(first) };
      if (current.reach) pieces.push(current);
    }
    Object.assign(current, { segment: last.segment, toSeq: last.seq });
  };

  await visitStretches(storage, trace, range, {
    takePoint: (point) => add(point, point),
    takeWhole: ({ first, last, bounds }) => {
      const isWhole = first.segment === last.segment || circlesWithin(reaches, bounds).length === 0;
      if (isWhole) add(first, last);
      return isWhole;
    },
  });
  return pieces;
};

/** Gives a function that yields a range in pages. Small pieces share a page, so a few are kept. */
const createPager = (storage, trace) => {
  const whole = wholeRange(trace);
  const kept = [];

  const readPage = async (index) => {
    const fromSeq = index * PAGE_LENGTH;
    const slot = index % KEPT_PAGES;
    if (kept[slot]?.[0].seq !== fromSeq) {
      const page = { fromSeq, toSeq: Math.min(whole.toSeq, fromSeq + PAGE_LENGTH - 1) };
      kept[slot] = await storage.read((sql) => selectPoints(sql, trace.trackKey, page));
    }
    return kept[slot];
  };

  return async function* (fromSeq, toSeq) {
    const lastIndex = Math.min(whole.toSeq, toSeq) / PAGE_LENGTH;
    for (
      let index = Math.floor(Math.max(0, fromSeq) / PAGE_LENGTH);
      index <= lastIndex;
      index += 1
    ) {
      yield (await readPage(index)).filter(({ seq }) => seq >= fromSeq && seq <= toSeq);
    }
  };
};

const showsTravel = async (pagesOf, { segment, fromSeq, toSeq, reach }, besideCount) => {
  const follow = createTrail();
  const outlastsGlide = createGlideGauge();
  let endMs = null;
  let hasTravelled = false;
  let isNoGlide = false;
  for await (const points of pagesOf(fromSeq - besideCount, toSeq + besideCount)) {
    for (const point of points) {
      if (point.segment !== segment) continue;
      if (point.seq <= toSeq) endMs = point.timeMs;
      const travel = follow(point);
      const isOwn = point.seq >= fromSeq && point.seq <= toSeq;
      hasTravelled ||= point.seq >= fromSeq && travel !== null && travel.sinceMs <= endMs;
      isNoGlide ||=
        (isOwn && !(mayBeGliding(point) && isInside(reach, point))) || outlastsGlide(point);
      if (hasTravelled && isNoGlide) return true;
    }
  }
  return false;
};

/** A short piece may be the end of a longer walk, so the points beside it get a say too. */
const isStray = async (pagesOf, piece) =>
  rangeLength(piece) <= MAX_STRAY_POINTS &&
  !(await showsTravel(pagesOf, piece, 0)) &&
  !(await showsTravel(pagesOf, piece, POINTS_BESIDE));

/**
 * Finds the stray fixes that lie around a hidden place: pieces of `ranges`, near a circle, that
 * show no travel. Each has the `circle` that it would point at.
 */
export const findStrays = async (storage, trace, ranges, circles) => {
  if (circles.length === 0) return [];
  const reaches = circles.map((circle) => ({
    ...circle,
    radiusM: circle.radiusM + STRAY_REACH_M,
    circle,
  }));
  const pagesOf = createPager(storage, trace);
  const strays = [];
  for (const range of ranges) {
    for (const piece of await findPieces(storage, trace, range, reaches)) {
      if (!(await isStray(pagesOf, piece))) continue;
      strays.push({ fromSeq: piece.fromSeq, toSeq: piece.toSeq, circle: piece.reach.circle });
    }
  }
  return strays;
};
