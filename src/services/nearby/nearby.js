import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { areaForView } from '../../rules/nearby/area.js';
import { addPage, beginPicture, canGrow, EMPTY_PICTURE } from '../../rules/nearby/picture.js';
import { fetchPage } from './fetch-page.js';
import { createPictureCache } from './picture-cache.js';

const DEBOUNCE_MS = 400;
const PAGES_PER_LOAD = 3;
/** A camera that follows the user moves every second, and must not retry as often. */
const REST_AFTER_FAILURE_MS = 30_000;

/** `status` is idle, tooLarge, loading, ready or failed. */
export const NOTHING_NEARBY = { viewer: null, status: 'idle', picture: EMPTY_PICTURE, error: null };

/** Every box gets its first page, however many an area is split into. */
const firstPageCount = ({ area }) => PAGES_PER_LOAD + area.boxes.length - 1;

const isShortOf = (pageCount, picture) => canGrow(picture) && picture.pageCount < pageCount;

/** The public traces in one map view: that of the `viewer`, any value, who last called `show`. */
export const createNearby = ({ signal: accountSignal, backend, reportError }) => {
  const state = createStore(() => NOTHING_NEARBY);
  const cache = createPictureCache();
  // The load that is waiting, under way or failed: { picture, pageCount, controller, failedAtMs }.
  let load = null;
  let timer;

  const publish = (changes) => {
    const next = { ...state.getState(), error: null, ...changes };
    if (!shallow(next, state.getState())) state.setState(next);
  };

  const cancel = () => {
    clearTimeout(timer);
    load?.controller.abort();
    load = null;
  };

  const run = async (job) => {
    const { signal } = job.controller;
    try {
      while (isShortOf(job.pageCount, job.picture)) {
        const reply = await fetchPage(backend, job.picture.nextPages[0], signal);
        if (signal.aborted) return;
        job.picture = addPage(job.picture, reply);
        cache.save(job.picture);
        publish({ picture: job.picture });
      }
      load = null;
      publish({ status: 'ready' });
    } catch (error) {
      if (signal.aborted) return;
      reportError(error);
      job.failedAtMs = Date.now();
      publish({ status: 'failed', error });
    }
  };

  const startLoad = ({ picture, pageCount }, delayMs = 0) => {
    cancel();
    load = { picture, pageCount, controller: new AbortController(), failedAtMs: null };
    timer = setTimeout(run, delayMs, load);
    publish({ status: 'loading' });
  };

  const isInHand = (area) =>
    load?.picture.area.key === area.key &&
    (load.failedAtMs === null || Math.abs(Date.now() - load.failedAtMs) < REST_AFTER_FAILURE_MS);

  const settle = (status, picture) => {
    cancel();
    publish({ status, picture });
  };

  const showArea = (area, bounds) => {
    const cached = cache.findFresh(area, bounds);
    const picture = cached ?? beginPicture(area, Date.now());
    const pageCount = firstPageCount(picture);
    if (!isShortOf(pageCount, picture)) return settle('ready', picture);
    startLoad({ picture, pageCount }, DEBOUNCE_MS);
    return publish({ picture: cached ?? cache.findStandby(bounds) ?? EMPTY_PICTURE });
  };

  const reset = () => {
    cancel();
    publish(NOTHING_NEARBY);
  };

  accountSignal.addEventListener('abort', reset);

  return {
    state,
    show: (viewer, bounds) => {
      if (viewer !== state.getState().viewer) state.setState({ viewer });
      const area = areaForView(bounds);
      if (!area) settle('tooLarge', EMPTY_PICTURE);
      else if (!isInHand(area)) showArea(area, bounds);
    },
    hide: (viewer) => {
      if (viewer === state.getState().viewer) reset();
    },
    loadMore: () => {
      const { status, picture } = state.getState();
      if (status !== 'ready' || !canGrow(picture)) return;
      startLoad({ picture, pageCount: picture.pageCount + PAGES_PER_LOAD });
    },
    retry: () => {
      if (state.getState().status === 'failed') startLoad(load);
    },
  };
};
