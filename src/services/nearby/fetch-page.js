import { AppError } from '../../rules/app-error.js';

/** The backend may have to queue for one of its two connections to OSM. */
const PAGE_TIMEOUT_MS = 60_000;

const REFUSALS = {
  rate_limited: 'nearby.errors.busy',
  osm_rate_limited: 'nearby.errors.busy',
  osm_unreachable: 'nearby.errors.osmDown',
  osm_unavailable: 'nearby.errors.osmDown',
  osm_timeout: 'nearby.errors.osmDown',
};

export const fetchPage = async (backend, { bbox, page }, signal) => {
  const path = `/nearby?bbox=${bbox.join()}&page=${page}`;
  try {
    return await backend.request('GET', path, { signal, timeoutMs: PAGE_TIMEOUT_MS });
  } catch (error) {
    const code = REFUSALS[error.details?.code];
    throw code ? new AppError(code) : error;
  }
};
