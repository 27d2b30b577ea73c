import { userAgentOf } from '../../config/user-agent.js';
import { AppError } from '../../rules/app-error.js';
import { withDeadline } from '../account/transport.js';

const TIMEOUT_MS = 15_000;
/** A server may have no tile for a place, or not answer to HEAD, and yet be well. */
const HARMLESS_STATUSES = [404, 405];

/** Asks a map's provider what the phone's map view cannot tell. */
export const createMapServer = ({ config, fetch }) => {
  const ask = (method, url, signal, read) =>
    withDeadline({ timeoutMs: TIMEOUT_MS, signals: [signal] }, async (ownSignal) => {
      const headers = { 'User-Agent': userAgentOf(config) };
      return read(await fetch(url, { method, headers, signal: ownSignal }));
    });

  return {
    readStyle: (url, signal) => ask('GET', url, signal, (response) => response.json()),
    /**
     * Rejects with the reason if a tile or style cannot be had. MapLibre has no event for that, and
     * on an Android phone with no signal it waits in silence.
     */
    requireReachable: async (url, signal) => {
      const status = await ask('HEAD', url, signal, (response) => response.status).catch(() => {
        throw new AppError('map.server.unreachable');
      });
      if (status >= 400 && !HARMLESS_STATUSES.includes(status)) {
        throw new AppError('map.server.refused', { status });
      }
    },
  };
};
