import { syncReplySchema } from '@treadline/contract/sync-schema.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import {
  acceptReply,
  confirmedChanges,
  findRefusedKeys,
  noteLateZones,
  noteSignIn,
  pendingChanges,
  postponeEdits,
} from '../../rules/replica-exchange.js';

const describeReplica = (replica) => ({
  lastSyncedAt: replica?.lastSyncedAt ?? null,
  pendingCount: Object.keys(replica?.pending ?? {}).length,
  hasLocalOnly: replica?.localOnlyKeys.length > 0,
});

const isRefusalOfChanges = (error) => [400, 413].includes(error.details?.status);

/** Keeps the owner's replica in step with the backend, one round trip at a time. */
export const createSync = ({ signal, auth, backend, replica, appState, onSynced, reportError }) => {
  const state = createStore(() => ({
    isSyncing: false,
    error: null,
    refusedCount: 0,
    ...describeReplica(null),
  }));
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

  /** The backend refuses a whole request for one change, so the rest is sent again without it. */
  const exchangeAllItTakes = async (sent, describeChanges, onRefusal) => {
    const refusedKeys = [];
    for (;;) {
      const changes = describeChanges(sent, refusedKeys, Date.now());
      try {
        return { reply: await exchange(changes), refusedCount: refusedKeys.length };
      } catch (error) {
        if (!changes || !isRefusalOfChanges(error)) throw error;
        const keys = findRefusedKeys(sent, changes, error.details);
        refusedKeys.push(...keys);
        await onRefusal?.(keys);
      }
    }
  };

  const readForSending = async () => {
    await replica.read();
    const { account } = auth.state.getState();
    if (!account) throw new AppError('network.unauthorized');
    return replica.update((now) => noteSignIn(now, account));
  };

  const roundTrip = async () => {
    waiting = null;
    state.setState({ isSyncing: true });
    try {
      const sent = await readForSending();
      const { reply, refusedCount } = await exchangeAllItTakes(sent, pendingChanges, (keys) =>
        replica.update((now) => postponeEdits(now, keys)),
      );
      await replica.update((now) =>
        acceptReply(noteLateZones(now, reply), reply, sent.serial, Date.now()),
      );
      await onSynced();
      // An erasure would have ended this session.
      if (auth.state.getState().erasure === 'unknown') await auth.noteErasure('notDone');
      state.setState({ isSyncing: false, error: null, refusedCount });
    } catch (error) {
      state.setState({ isSyncing: false, error });
      throw error;
    }
  };

  /**
   * Resolves once the phone has what the server held after the call, even if the server refused
   * some of its changes. Callers share a round trip that is still waiting.
   */
  const syncNow = () => (waiting ??= queue.runExclusive(roundTrip));

  /** A failure is in the state, and the edits wait for the next change or launch. */
  const syncInBackground = () => syncNow().catch(reportError);

  const start = () => {
    const stops = [
      // A phone keeps an app alive for days, so coming back to it counts as a launch.
      appState.subscribe((isForeground) => void (isForeground && syncInBackground())),
      auth.state.subscribe(({ account }, previous) => {
        if (account && account !== previous.account) syncInBackground();
      }),
    ];
    signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
    syncInBackground();
  };

  /** Resolves to 'done', 'notDone' or 'unknown'. With no reply, a sync finds out which it was. */
  const requestErasure = async () => {
    try {
      await queue.runExclusive(async () => {
        await auth.noteErasure('unknown');
        await backend.request('DELETE', '/account');
      });
      return 'done';
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      await syncInBackground();
      return auth.state.getState().erasure;
    }
  };

  replica.loaded.subscribe((saved) => state.setState(describeReplica(saved)));

  return {
    state,
    start,
    syncNow,
    syncInBackground,
    /** Tries a sync. If it fails, the zones of an earlier one will do, but a new phone has none. */
    requireKnownZones: async () => {
      await syncInBackground();
      if ((await replica.read()).lastSyncedAt === null) throw new AppError('sync.zonesNeeded');
    },
    deleteServerData: async () => {
      // The phone's copy is about to be the only one, so it catches up first.
      await syncNow().catch((error) => {
        if (['network.offline', 'network.unauthorized'].includes(error.code)) throw error;
        reportError(error);
      });
      const outcome = await requestErasure();
      if (outcome !== 'done') throw new AppError(`sync.erasure.${outcome}`);
      await auth.signOutLocally(outcome);
    },
    resendLocalOnly: () =>
      queue.runExclusive(async () => {
        const { reply } = await exchangeAllItTakes(await readForSending(), confirmedChanges);
        await replica.update((now) => acceptReply(now, reply, 0, Date.now()));
      }),
    /** The user's way out when the phone's copy is damaged for good. */
    restoreFromServer: async () => {
      const reply = await exchange(null);
      await replica.replaceUnreadable((fresh) => acceptReply(fresh, reply, 0, Date.now()));
      state.setState({ error: null });
    },
  };
};
