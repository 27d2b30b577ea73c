import { NEARBY_POINTS_PER_PAGE } from '@treadline/contract/nearby.js';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { areaForView, boundsContain, closestAreaTo } from '../../rules/nearby/area.js';
import { countPointsInView } from '../../rules/nearby/in-view.js';
import {
  addPage,
  beginLoading,
  canGrow,
  isPartial,
  MAX_AREA_PAGES,
  NOTHING_LOADED,
  readPage,
} from '../../rules/nearby/loaded-area.js';
import { createAreaCache, isFresh } from './area-cache.js';
import { fetchPage } from './fetch-page.js';

const DEBOUNCE_MS = 400;
const PAGES_PER_LOAD = 3;
/** A camera that follows the user moves every second, and must not retry as often. */
const REST_AFTER_FAILURE_MS = 30_000;

export const NOTHING_NEARBY = {
  viewer: null,
  /** idle, tooLarge, loading, ready or failed. */
  status: 'idle',
  loaded: NOTHING_LOADED,
  /** Whether `loaded` is old, or of another area, and stands in for what has not arrived. */
  isStandby: false,
  /** Once ready, how to get points that are not loaded: 'loadMore', 'zoomIn' or null. */
  wayToMore: null,
  error: null,
};

const isShortOf = (pageCount, loaded) => canGrow(loaded) && loaded.pages.length < pageCount;

/** How many of an area's first pages would only repeat what is `loaded` already. */
const knownPageCount = (area, loaded) =>
  Math.floor(countPointsInView(loaded.traces, area.bounds) / NEARBY_POINTS_PER_PAGE);

const findWayToMore = (view, loaded) => {
  if (!isPartial(loaded)) return null;
  const hasRoom = (area) => knownPageCount(area, loaded) < MAX_AREA_PAGES;
  if (canGrow(loaded) || (view.area.key !== loaded.area.key && hasRoom(view.area)))
    return 'loadMore';
  const closest = closestAreaTo(view.bounds);
  return closest.key !== view.area.key && hasRoom(closest) ? 'zoomIn' : null;
};

/** The public traces in one map view: that of the `viewer`, any value, who last called `show`. */
export const createNearby = ({ signal: accountSignal, backend, lastArea, reportError }) => {
  const state = createStore(() => NOTHING_NEARBY);
  const cache = createAreaCache();
  // `{ area, bounds }`
  let view = null;
  // The load that is waiting, under way or failed.
  let load = null;
  let timer;

  const publish = (changes) => {
    const next = { ...state.getState(), wayToMore: null, error: null, ...changes };
    if (!shallow(next, state.getState())) state.setState(next);
  };

  const findFullest = () => cache.findFullest(view.area, view.bounds);
  const findOrBeginOwn = () => cache.findFresh(view.area) ?? beginLoading(view.area, Date.now());

  const bestToShow = () => {
    const fullest = findFullest();
    const loaded = fullest ?? cache.findStandby(view.bounds) ?? NOTHING_LOADED;
    return { loaded, isStandby: !fullest };
  };

  const cancel = () => {
    clearTimeout(timer);
    load?.controller.abort();
    load = null;
  };

  const settle = () => {
    cancel();
    const best = bestToShow();
    publish({ ...best, status: 'ready', wayToMore: findWayToMore(view, best.loaded) });
  };

  const fail = async (job, error) => {
    reportError(error);
    const hasNothing = state.getState().loaded === NOTHING_LOADED;
    const stored = hasNothing && (await lastArea.find(view.bounds).catch(reportError));
    if (job !== load) return;
    // However recent it is, it only stands in: it must not spare the view its own load.
    if (stored) cache.save({ ...stored, fetchedAtMs: -Infinity });
    job.failedAtMs = Date.now();
    publish({ ...bestToShow(), status: 'failed', error });
  };

  const run = async (job) => {
    const { signal } = job.controller;
    try {
      while (isShortOf(job.pageCount, job.loaded)) {
        const reply = await fetchPage(backend, job.loaded.nextPages[0], signal);
        if (signal.aborted) return;
        job.loaded = addPage(job.loaded, readPage(reply));
        cache.save(job.loaded);
        publish(bestToShow());
        lastArea.save(state.getState().loaded).catch(reportError);
      }
      load = null;
      settle();
    } catch (error) {
      if (!signal.aborted) await fail(job, error);
    }
  };

  const startLoad = ({ loaded, pageCount }, delayMs = 0) => {
    cancel();
    const controller = new AbortController();
    load = { loaded, pageCount, controller, failedAtMs: null };
    timer = setTimeout(run, delayMs, load);
    publish({ ...bestToShow(), status: 'loading' });
  };

  const isViewInHand = () => {
    if (load) {
      const isResting = Math.abs(Date.now() - load.failedAtMs) < REST_AFTER_FAILURE_MS;
      return load.failedAtMs === null || isResting;
    }
    const { status, loaded } = state.getState();
    return status === 'ready' && isFresh(loaded) && boundsContain(loaded.area.bounds, view.bounds);
  };

  const showView = () => {
    const fullest = findFullest();
    const own = findOrBeginOwn();
    const isKnown =
      fullest && (!isPartial(fullest) || knownPageCount(view.area, fullest) >= PAGES_PER_LOAD);
    if (isKnown || !isShortOf(PAGES_PER_LOAD, own)) settle();
    else startLoad({ loaded: own, pageCount: PAGES_PER_LOAD }, DEBOUNCE_MS);
  };

  const clear = (changes) => {
    cancel();
    view = null;
    publish({ ...NOTHING_NEARBY, ...changes });
  };

  accountSignal.addEventListener('abort', () => clear());

  return {
    state,
    show: (viewer, bounds) => {
      const area = areaForView(bounds);
      if (!area) return clear({ viewer, status: 'tooLarge' });
      if (viewer !== state.getState().viewer) state.setState({ viewer });
      const isSameArea = area.key === view?.area.key;
      view = { area, bounds };
      return isSameArea && isViewInHand() ? undefined : showView();
    },
    hide: (viewer) => {
      if (viewer === state.getState().viewer) clear();
    },
    loadMore: () => {
      const { loaded, wayToMore } = state.getState();
      if (wayToMore !== 'loadMore') return;
      // A wider area that is full gives way to the view's own, which first has to catch up.
      const [growing, knownCount] = canGrow(loaded)
        ? [loaded, loaded.pages.length]
        : [findOrBeginOwn(), knownPageCount(view.area, loaded)];
      const pageCount = Math.max(knownCount, growing.pages.length) + PAGES_PER_LOAD;
      // What the user has just asked for must not expire at their next move.
      startLoad({ loaded: { ...growing, fetchedAtMs: Date.now() }, pageCount });
    },
    retry: () => {
      if (state.getState().status === 'failed') startLoad(load);
    },
  };
};
