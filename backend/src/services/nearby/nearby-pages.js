import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { Semaphore, withTimeout } from 'async-mutex';
import { OSM_DOWNLOAD_CONNECTIONS } from '../../config/limits.js';
import { ApiError } from '../../utils/api-error.js';
import { describePage } from './describe-page.js';

const gzip = promisify(zlib.gzip);

const MAX_WAIT_FOR_TURN_MS = 20_000;
const BUSY_RETRY_S = 10;
const DEFAULT_PAUSE_S = 30;
const MAX_PAUSE_S = 3_600;
const SIGNS_OF_OVERLOAD = ['osm_rate_limited', 'osm_timeout', 'osm_unavailable'];

const busyError = (retryAfterS = BUSY_RETRY_S) =>
  new ApiError('osm_rate_limited', 'OpenStreetMap cannot take more requests just now.', {
    retryAfterS,
  });

/** Pages of public traces, cached for all processes, and fetched as sparingly as OSM asks. */
export const createNearbyPages = ({ config, nearbyModel, osm, queues, vault }) => {
  const readsByUser = new Map();
  const turnsByKey = new Map();
  // A backlog waits here, in memory, so that only its head polls the shared queues.
  const backlog = withTimeout(
    new Semaphore(OSM_DOWNLOAD_CONNECTIONS),
    MAX_WAIT_FOR_TURN_MS,
    busyError(),
  );

  const download = async (area, signal) => {
    const pauseS = await nearbyModel.readPauseS();
    if (pauseS > 0) throw busyError(pauseS);
    try {
      return await osm.readTrackpoints({ ...area, signal });
    } catch (error) {
      if (SIGNS_OF_OVERLOAD.includes(error.code)) {
        const { retryAfterS = DEFAULT_PAUSE_S } = error;
        await nearbyModel.pauseDownloads(Math.min(retryAfterS, MAX_PAUSE_S));
      }
      throw error;
    }
  };

  const downloadAndSave = async (key, area, patience) => {
    const queue = { name: 'downloads', capacity: OSM_DOWNLOAD_CONNECTIONS, ...patience };
    const reply = await queues.run(queue, (signal) => download(area, signal));
    const page = describePage({ ...reply, bbox: area.bbox, osmUrl: config.OSM_URL });
    const gzippedJson = await gzip(JSON.stringify(page));
    await nearbyModel.savePage(key, gzippedJson);
    return gzippedJson;
  };

  const findOrDownload = (key, area, priority) => {
    const findOr = async (fallback) => (await nearbyModel.findPage(key)) ?? fallback();
    const patience = { deadlineMs: Date.now() + MAX_WAIT_FOR_TURN_MS, busyError };
    // Whoever was ahead in the page's own queue has probably saved it, hence the second look.
    const takeTurn = () =>
      queues.run({ name: `nearby ${key}`, ...patience }, () =>
        findOr(() => downloadAndSave(key, area, patience)),
      );
    return findOr(async () => {
      const [, release] = await backlog.acquire(1, priority);
      const finish = () => {
        turnsByKey.delete(key);
        release();
      };
      // Waiting for a page that another user is fetching must not keep a connection idle.
      if (turnsByKey.has(key)) release();
      else turnsByKey.set(key, takeTurn().finally(finish));
      return turnsByKey.get(key);
    });
  };

  return {
    /** Resolves to the reply for `{ bbox, page }`, as gzipped JSON. */
    read: (userId, area) => {
      const key = vault.fingerprint(`nearby v2 ${area.bbox} ${area.page}`);
      const reads = readsByUser.get(userId) ?? new Map();
      const forget = () => {
        reads.delete(key);
        if (reads.size === 0) readsByUser.delete(userId);
      };
      if (!reads.has(key)) {
        // Users take turns: everyone's first waiting page goes before anyone's second.
        reads.set(key, findOrDownload(key, area, -reads.size).finally(forget));
        readsByUser.set(userId, reads);
      }
      return reads.get(key);
    },
  };
};
