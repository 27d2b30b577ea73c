import { boundsOverlap } from '../../rules/geo.js';
import { boundsContain } from '../../rules/nearby/area.js';
import { isPartial, MAX_PICTURE_POINTS } from '../../rules/nearby/picture.js';

const FRESH_MS = 10 * 60_000;
const MAX_PICTURES = 200;
const MAX_CACHED_POINTS = 4 * MAX_PICTURE_POINTS;

const isFresh = ({ fetchedAtMs }) => Math.abs(Date.now() - fetchedAtMs) < FRESH_MS;

/** Held in memory only: the areas that a user has looked at say where they have been. */
export const createPictureCache = () => {
  let newestFirst = [];

  const save = (picture) => {
    const others = newestFirst.filter(({ area }) => area.key !== picture.area.key);
    let pointCount = 0;
    newestFirst = [picture, ...others].slice(0, MAX_PICTURES).filter((kept) => {
      pointCount += kept.pointCount;
      return pointCount <= MAX_CACHED_POINTS;
    });
  };

  /** A partial picture of a wider area will not do: a closer look finds more. */
  const findFresh = (area, viewBounds) => {
    const fresh = newestFirst.filter(isFresh);
    return (
      fresh.find((it) => !isPartial(it) && boundsContain(it.area.bounds, viewBounds)) ??
      fresh.find((it) => it.area.key === area.key)
    );
  };

  /** The best there is to show, of any age, while a view loads or after it has failed to. */
  const findStandby = (viewBounds) =>
    newestFirst.find(({ area }) => boundsContain(area.bounds, viewBounds)) ??
    newestFirst.find(({ area }) => boundsOverlap(area.bounds, viewBounds));

  return { save, findFresh, findStandby };
};
