import { Mutex } from 'async-mutex';
import { userAgentOf } from '../../config/user-agent.js';
import { AppError } from '../../rules/app-error.js';
import { MAX_CELLS_PER_CHECK, quartersOf } from '../../rules/map-check/cells.js';
import { readMappedWays } from '../../rules/map-check/osm-ways.js';
import { createTransport } from '../account/transport.js';

const CACHE_LIFETIME_MS = 15 * 60_000;
/** A city's cell is several megabytes. */
const TIMEOUT_MS = 50_000;
const BACK_OFF_MS = 60_000;
const BUSY_STATUSES = [429, 503, 509];
const TOO_MANY_NODES_STATUS = 400;
const MAX_SPLITS = 2;

/** Reads ways straight from OpenStreetMap: with no token, and one request at a time. */
export const createOsmMap = ({ signal: accountSignal, config, fetch, clock }) => {
  const transport = createTransport({ config: { backendUrl: config.osmUrl }, fetch });
  const queue = new Mutex();
  const cache = new Map();
  let busyUntilMs = -Infinity;

  const download = async (bounds, signal, splitCount = 0) => {
    if (clock.nowMs() < busyUntilMs) throw new AppError('mapCheck.errors.busy');
    try {
      const reply = await transport.request('GET', `/api/0.6/map.json?bbox=${bounds}`, {
        headers: { 'User-Agent': userAgentOf(config) },
        timeoutMs: TIMEOUT_MS,
        signals: [accountSignal, signal].filter(Boolean),
      });
      // A reply that fails part-way still has status 200, with an error among its elements.
      const isWhole = Array.isArray(reply?.elements) && reply.elements.every(({ type }) => type);
      if (!isWhole) throw new AppError('mapCheck.errors.refused');
      return readMappedWays(reply.elements);
    } catch (error) {
      const status = error.details?.status;
      if (status === TOO_MANY_NODES_STATUS && splitCount < MAX_SPLITS) {
        const parts = [];
        for (const quarter of quartersOf(bounds)) {
          parts.push(await download(quarter, signal, splitCount + 1));
        }
        return parts.flat();
      }
      if (!BUSY_STATUSES.includes(status)) {
        throw status ? new AppError('mapCheck.errors.refused') : error;
      }
      busyUntilMs = clock.nowMs() + BACK_OFF_MS;
      throw new AppError('mapCheck.errors.busy');
    }
  };

  /** The ways of one cell. A cached copy serves if it was fetched later than `afterMs`. */
  const waysIn = (bounds, { signal, afterMs = -Infinity }) =>
    queue.runExclusive(async () => {
      const key = String(bounds);
      const oldestMs = Math.max(afterMs, clock.nowMs() - CACHE_LIFETIME_MS);
      if (cache.get(key)?.fetchedAtMs > oldestMs) return cache.get(key).ways;
      const ways = await download(bounds, signal);
      cache.delete(key);
      cache.set(key, { ways, fetchedAtMs: clock.nowMs() });
      if (cache.size > MAX_CELLS_PER_CHECK) cache.delete(cache.keys().next().value);
      return ways;
    });

  return { waysIn };
};
