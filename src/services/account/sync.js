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

/** Keeps the owner's replica in step with the backend, one round trip at a time. */
export const createSync = ({ signal, auth, backend, replica, appState, reportError }) => {
  const state = createStore(() => ({ isSyncing: false, error: null, ...describeReplica(null) }));
  const queue = new Mutex();
  let waiting = null;

  const exchange = async (changes) => {
    const reply = changes
      ? await backend.request('PUT', '/sync', { body: changes })
      : await backend.request('GET', '/sync');
    const { data, error } = syncReplySchema.safeParse(reply);
    if (error) throw new AppError('network.garbled');
    return data;
  };

  const roundTrip = async () => {
    waiting = null;
    state.setState({ isSyncing: true });
    try {
      const sent = await replica.read();
      const reply = await exchange(pendingChanges(sent, Date.now()));
      await replica.update((now) => acceptReply(now, reply, sent.serial, Date.now()));
      state.setState({ isSyncing: false, error: null });
    } catch (cause) {
      const error = explainRefusal(cause);
      state.setState({ isSyncing: false, error });
      throw error;
    }
  };

  /** Resolves after a round trip that began after the call. Callers share one that is waiting. */
  const syncNow = () => (waiting ??= queue.runExclusive(roundTrip));

  const syncInBackground = () => {
    // A failure is in the state, and the edits wait for the next change or launch.
    syncNow().catch(reportError);
  };

  const start = () => {
    const stops = [
      // A phone keeps an app alive for days, so coming back to it counts as a launch.
      appState.subscribe((isForeground) => isForeground && syncInBackground()),
      auth.state.subscribe(({ account }) => account && syncInBackground()),
    ];
    signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
    syncInBackground();
  };

  replica.loaded.subscribe((saved) => state.setState(describeReplica(saved)));

  return {
    state,
    start,
    syncNow,
    syncInBackground,
    deleteServerData: async () => {
      await queue.runExclusive(async () => {
        await backend.request('DELETE', '/account');
        if (replica.loaded.getState()) await replica.update(withholdPending);
      });
      await auth.signOutLocally();
    },
    resendLocalOnly: async () => {
      await replica.update((now) => queueLocalOnlyItems(now, Date.now()));
      await syncNow();
    },
    /** The user's way out when the phone's copy is damaged for good. */
    restoreFromServer: async () => {
      const reply = await exchange(null);
      await replica.replaceUnreadable((fresh) => acceptReply(fresh, reply, 0, Date.now()));
      state.setState({ error: null });
    },
  };
};
