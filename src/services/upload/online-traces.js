import { uploadFileName } from '@treadline/contract/upload-key.js';
import { Mutex } from 'async-mutex';
import { AppError } from '../../rules/app-error.js';
import { isUnanswered, mayBeOnline } from '../../rules/receipts.js';
import { isUpToDate } from '../../rules/upload-outcomes.js';

/** The network and a proxy can still deliver a request after the phone has given up on it. */
const STILL_ON_ITS_WAY_MS = 2 * 60_000;
/** Thousands of traces come in one reply. */
const LIST_TIMEOUT_MS = 60_000;
const SINGLE_CHECKS_PER_REFRESH = 5;

const indexBy = (field, copies) => new Map(copies.map((copy) => [copy[field], copy]));

/** Pairs each stored trace, as `seen`, with its `copy` in a reply of GET /traces, or with null. */
const pairWithCopies = (states, { traces, unlisted }) => {
  const copies = [...unlisted, ...traces];
  const [byId, byName] = ['remoteId', 'fileName'].map((field) => indexBy(field, copies));
  return states.map((seen) => {
    const own = byId.get(seen.remoteId) ?? null;
    if (own && own.status !== 'gone') return { seen, copy: own };
    // After a copy is deleted, another phone can send a new one under the same name.
    return { seen, copy: byName.get(uploadFileName(seen.uploadKey)) ?? own };
  });
};

const isNews = ({ seen, copy }, askedAtMs) => {
  if (copy?.remoteId) return !isUpToDate(seen, copy);
  if (seen.remoteId !== null) return false;
  if (!isUnanswered(seen)) return copy !== null;
  return copy === null && Math.abs(askedAtMs - seen.unansweredAtMs) >= STILL_ON_ITS_WAY_MS;
};

const isMissing = ({ seen, copy }) =>
  seen.remoteId !== null && mayBeOnline(seen) && !copy?.remoteId;

const isAwaited = ({ copy }) => ['processing', 'mayArrive'].includes(copy?.status);

/** Learns what OpenStreetMap holds of the user's traces. It only asks, and never sends one. */
export const createOnlineTraces = ({
  config,
  auth,
  backend,
  traces,
  uploadLog,
  clock,
  reportError,
}) => {
  const queue = new Mutex();
  const checkedAlone = new Set();

  const ask = (path) =>
    backend.request('GET', path, { withOsmToken: true, timeoutMs: LIST_TIMEOUT_MS });

  const readList = async () => {
    const reply = await ask('/traces');
    if (!reply.traces || !reply.unlisted) throw new AppError('network.garbled');
    return reply;
  };

  const checkAlone = async (seen) => {
    const copy = { ...(await ask(`/traces/${seen.remoteId}`)), remoteId: seen.remoteId };
    if (!isUpToDate(seen, copy)) await uploadLog.noteFindings([{ seen, copy }]);
    return copy.status === 'processing';
  };

  /** Missing from the list is not yet gone: a backup can bring another account's uploads. */
  const checkMissing = async (missing) => {
    const unchecked = missing.filter(({ remoteId }) => !checkedAlone.has(remoteId));
    for (const seen of unchecked.slice(0, SINGLE_CHECKS_PER_REFRESH)) {
      await checkAlone(seen).catch((error) => {
        if (error.details?.code !== 'osm_forbidden') throw error;
      });
      checkedAlone.add(seen.remoteId);
    }
    return unchecked.length > SINGLE_CHECKS_PER_REFRESH;
  };

  const refreshAll = async () => {
    const states = (await uploadLog.readStates()).filter((it) => it.uploadState !== 'uploading');
    if (states.length === 0) return false;
    const askedAtMs = clock.nowMs();
    const pairs = pairWithCopies(states, await readList());
    await uploadLog.noteFindings(pairs.filter((pair) => isNews(pair, askedAtMs)));
    const hasMoreToCheck = await checkMissing(pairs.filter(isMissing).map(({ seen }) => seen));
    return hasMoreToCheck || pairs.some(isAwaited) || uploadLog.hasUnanswered();
  };

  const refresh = () => queue.runExclusive(refreshAll);

  return {
    /** All of the user's traces at OpenStreetMap, as GET /traces gives them. */
    list: async () => (await readList()).traces,

    /** Brings every stored trace up to date. Resolves to whether it is worth asking again soon. */
    refresh,

    /** The same for one trace. An id only means that the file was taken: its import can fail. */
    refreshOne: async (traceId) => {
      const trace = await traces.get(traceId);
      if (!trace) return false;
      return trace.remoteId === null ? isUnanswered(trace) && refresh() : checkAlone(trace);
    },

    /** Launch does not wait for it. Offline, a trace goes on saying that it may be online. */
    start: () =>
      uploadLog
        .hasUnanswered()
        .then((hasAny) => hasAny && refresh())
        .catch(reportError),

    /**
     * Only an identifiable trace's page is found by a browser that is logged out. The user's own
     * list asks them to log in.
     */
    pageUrl: ({ remoteId, receipts }) => {
      if (receipts[0]?.details?.visibility !== 'identifiable')
        return `${config.osmUrl}/traces/mine`;
      const { displayName } = auth.state.getState().account;
      return `${config.osmUrl}/user/${encodeURIComponent(displayName)}/traces/${remoteId}`;
    },
  };
};
