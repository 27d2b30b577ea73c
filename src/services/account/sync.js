import { syncReplySchema } from '@treadline/contract/sync-schema.js';
import { MAX_ZONES } from '@treadline/contract/zone.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import {
  acceptReply,
  hasLocalOnlyItems,
  pendingChanges,
  queueLocalOnlyItems,
  withholdPending,
} from '../../rules/replica.js';

const describeReplica = (replica) => ({
  lastSyncedAt: replica?.lastSyncedAt ?? null,
  pendingCount: Object.keys(replica?.pending ?? {}).length,
  hasLocalOnly: replica ? hasLocalOnlyItems(replica) : false,
});

const explainRefusal = (error) =>
  error.details?.code === 'too_many_zones'
    ? new AppError('zones.tooMany', { limit: MAX_ZONES })
    : error;

/** One sign-in's round trips, one at a time, so that a slow one never holds up the next account. */
const createLane = (ownerId) => ({ ownerId, mutex: new Mutex(), waiting: null });

/** Keeps the current owner's replica in step with the backend. */
export const createSync = ({ auth, backend, replicas, appState }) => {
  const state = createStore(() => ({ isSyncing: false, error: null, ...describeReplica(null) }));
  let lane = createLane(null);

  const publish = () => state.setState(describeReplica(replicas.loaded.getState()[lane.ownerId]));

  const exchange = async (ownerId, changes) => {
    const reply = changes
      ? await backend.request('PUT', '/sync', { ownerId, body: changes })
      : await backend.request('GET', '/sync', { ownerId });
    const { data, error } = syncReplySchema.safeParse(reply);
    if (error) throw new AppError('network.garbled');
    return data;
  };

  const roundTrip = async (ownLane) => {
    const { ownerId } = ownLane;
    const sent = await replicas.read(ownerId);
    const reply = await exchange(ownerId, pendingChanges(sent, Date.now()));
    // A later sign-in may have a newer reply already. Sending these edits again does no harm.
    if (ownLane !== lane) throw new AppError('network.cancelled');
    await replicas.update(ownerId, (now) => acceptReply(now, reply, sent.serial, Date.now()));
  };

  const runIn = async (ownLane) => {
    const report = (patch) => ownLane === lane && state.setState(patch);
    ownLane.waiting = null;
    report({ isSyncing: true });
    try {
      await roundTrip(ownLane);
      report({ isSyncing: false, error: null });
    } catch (cause) {
      const error = explainRefusal(cause);
      report({ isSyncing: false, error });
      throw error;
    }
  };

  /** Resolves after a round trip that began after the call. Callers share one that is waiting. */
  const syncNow = async () => {
    if (lane.ownerId === null) throw new AppError('network.unauthorized');
    const ownLane = lane;
    ownLane.waiting ??= ownLane.mutex.runExclusive(() => runIn(ownLane));
    return ownLane.waiting;
  };

  const syncInBackground = () => {
    // A failure is in the state, and the edits wait for the next change or launch.
    syncNow().catch(() => {});
  };

  replicas.loaded.subscribe(publish);
  auth.state.subscribe(({ account }) => {
    lane = createLane(account?.userId ?? null);
    state.setState({ isSyncing: false, error: null });
    publish();
    syncInBackground();
  });

  let unsubscribe = null;

  return {
    state,
    syncNow,
    syncInBackground,
    // A phone keeps an app alive for days, so coming back to it counts as a launch.
    start: () => {
      unsubscribe ??= appState.subscribe((isForeground) => isForeground && syncInBackground());
    },
    eraseServerCopy: () => {
      const { ownerId, mutex } = lane;
      return mutex.runExclusive(async () => {
        await backend.request('DELETE', '/account', { ownerId });
        if (replicas.loaded.getState()[ownerId]) await replicas.update(ownerId, withholdPending);
      });
    },
    resendLocalOnly: async () => {
      await replicas.update(lane.ownerId, (replica) => queueLocalOnlyItems(replica, Date.now()));
      await syncNow();
    },
    /** The user's way out when the phone's copy is damaged for good. */
    restoreFromServer: async () => {
      const { ownerId } = lane;
      const reply = await exchange(ownerId, null);
      await replicas.replaceUnreadable(ownerId, (fresh) =>
        acceptReply(fresh, reply, 0, Date.now()),
      );
      state.setState({ error: null });
    },
  };
};
