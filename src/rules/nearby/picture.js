/** A picture is what has been loaded of one area's public traces. */
import { mergeTraces, readTraces } from './public-traces.js';

/** A city centre holds millions of points, and OSM asks that its API is not used for bulk reads. */
export const MAX_PICTURE_POINTS = 50_000;

/** Pages are dealt out to this many map sources, so a new page resends only a few points. */
const SOURCE_COUNT = 5;

export const EMPTY_PICTURE = {
  traces: [],
  pointCount: 0,
  pageCount: 0,
  /** The `{ bbox, page }` still to ask for. The picture is complete once there are none. */
  nextPages: [],
  /** For each map source, its positions as JSON without the outer brackets, ready to append to. */
  positionLists: Array(SOURCE_COUNT).fill(''),
};

export const beginPicture = (area, fetchedAtMs) => ({
  ...EMPTY_PICTURE,
  area,
  fetchedAtMs,
  nextPages: area.boxes.map((bbox) => ({ bbox, page: 0 })),
});

export const isPartial = (picture) => picture.nextPages.length > 0;

export const canGrow = (picture) => isPartial(picture) && picture.pointCount < MAX_PICTURE_POINTS;

export const listPositions = (traces) =>
  traces.flatMap(({ lines }) => lines.map((line) => JSON.stringify(line).slice(1, -1))).join();

const appendPositions = (list, traces) => [list, listPositions(traces)].filter(Boolean).join();

/** Adds the reply to `nextPages[0]`. Boxes take turns, so a split area fills evenly. */
export const addPage = (picture, reply) => {
  const [{ bbox, page }, ...waiting] = picture.nextPages;
  const traces = readTraces(reply);
  return {
    ...picture,
    traces: mergeTraces(picture.traces, traces),
    pointCount: picture.pointCount + reply.points.length,
    pageCount: picture.pageCount + 1,
    nextPages: reply.hasMore ? [...waiting, { bbox, page: page + 1 }] : waiting,
    positionLists: picture.positionLists.map((list, index) =>
      index === picture.pageCount % SOURCE_COUNT ? appendPositions(list, traces) : list,
    ),
  };
};
