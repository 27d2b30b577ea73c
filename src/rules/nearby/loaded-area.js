/** What has been loaded of one area's public traces: its newest points, a page at a time. */
import { NEARBY_POINTS_PER_PAGE } from '@treadline/contract/nearby.js';
import { mergeTraces, readTraces } from './public-traces.js';

/** A city centre holds millions of points, and OSM asks that its API is not used for bulk reads. */
export const MAX_AREA_PAGES = 10;
export const MAX_AREA_POINTS = MAX_AREA_PAGES * NEARBY_POINTS_PER_PAGE;

export const NOTHING_LOADED = {
  traces: [],
  pointCount: 0,
  /** Each is `{ traces, pointCount, hasMore }`. */
  pages: [],
  /** The `{ bbox, page }` still to ask for. The area is complete once there are none. */
  nextPages: [],
};

export const beginLoading = (area, fetchedAtMs) => ({
  ...NOTHING_LOADED,
  area,
  fetchedAtMs,
  nextPages: area.boxes.map((bbox) => ({ bbox, page: 0 })),
});

export const isPartial = (loaded) => loaded.nextPages.length > 0;

export const canGrow = (loaded) => isPartial(loaded) && loaded.pointCount < MAX_AREA_POINTS;

/** Turns a reply of GET /nearby into a page. */
export const readPage = (reply) => ({
  traces: readTraces(reply),
  pointCount: reply.points.length,
  hasMore: reply.hasMore,
});

/** Adds the page for `nextPages[0]`. The boxes on either side of 180° take turns. */
export const addPage = (loaded, newPage) => {
  const [{ bbox, page }, ...waiting] = loaded.nextPages;
  return {
    ...loaded,
    traces: mergeTraces(loaded.traces, newPage.traces),
    pointCount: loaded.pointCount + newPage.pointCount,
    pages: [...loaded.pages, newPage],
    nextPages: newPage.hasMore ? [...waiting, { bbox, page: page + 1 }] : waiting,
  };
};
