import { NEARBY_CACHE_LIFETIME_S } from '@treadline/contract/nearby.js';
import { boundsOverlap } from '../../rules/geo.js';
import { boundsContain } from '../../rules/nearby/area.js';
import { countPointsInView } from '../../rules/nearby/in-view.js';
import { isPartial, MAX_AREA_POINTS } from '../../rules/nearby/loaded-area.js';

const MAX_AREAS = 200;
const MAX_CACHED_POINTS = 4 * MAX_AREA_POINTS;

export const isFresh = ({ fetchedAtMs }) =>
  Math.abs(Date.now() - fetchedAtMs) < NEARBY_CACHE_LIFETIME_S * 1000;

/** Held in memory only: the areas that a user has looked at say where they have been. */
export const createAreaCache = () => {
  let newestFirst = [];

  const save = (loaded) => {
    const others = newestFirst.filter(({ area }) => area.key !== loaded.area.key);
    let pointCount = 0;
    newestFirst = [loaded, ...others].slice(0, MAX_AREAS).filter((kept) => {
      pointCount += kept.pointCount;
      return pointCount <= MAX_CACHED_POINTS;
    });
  };

  /**
   * The fresh area that knows most about a view: its own, or a wider one. Each holds the view's
   * newest points, so the one with the most has all that the others have.
   */
  const findFullest = (area, viewBounds) => {
    const covering = newestFirst
      .filter(isFresh)
      .filter((it) => it.area.key === area.key || boundsContain(it.area.bounds, viewBounds));
    const complete = covering.find((loaded) => !isPartial(loaded));
    if (complete || covering.length < 2) return complete ?? covering[0];
    const counts = covering.map(({ traces }) => countPointsInView(traces, viewBounds));
    return covering[counts.indexOf(Math.max(...counts))];
  };

  const findFresh = (area) => newestFirst.find((it) => it.area.key === area.key && isFresh(it));

  /** The best there is to show, of any age, while a view loads or after it has failed to. */
  const findStandby = (viewBounds) =>
    newestFirst.find(({ area }) => boundsContain(area.bounds, viewBounds)) ??
    newestFirst.find(({ area }) => boundsOverlap(area.bounds, viewBounds));

  return { save, findFullest, findFresh, findStandby };
};
