import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import { createReplica, parseReplica } from '../../rules/replica.js';

const storageKey = (ownerId) => `treadline.preferences.${ownerId}`;

/** Each owner's replica, read once. `loaded` maps owner ids to what is safely on disk. */
export const createReplicaStorage = ({ keyValue, randomUUID }) => {
  const loaded = createStore(() => ({}));
  const mutex = new Mutex();

  const load = async (ownerId) => {
    if (loaded.getState()[ownerId]) return loaded.getState()[ownerId];
    let replica;
    try {
      const text = await keyValue.getItem(storageKey(ownerId));
      replica = text === null ? createReplica(randomUUID()) : parseReplica(text);
    } catch {
      // The cause is left out because a parse error can quote a zone's position.
      throw new AppError('zones.unreadable');
    }
    loaded.setState({ [ownerId]: replica });
    return replica;
  };

  const save = async (ownerId, replica) => {
    try {
      await keyValue.setItem(storageKey(ownerId), JSON.stringify(replica));
    } catch (cause) {
      throw new AppError('settings.saveFailed', {}, { cause });
    }
    loaded.setState({ [ownerId]: replica });
    return replica;
  };

  return {
    loaded,
    read: async (ownerId) => loaded.getState()[ownerId] ?? mutex.runExclusive(() => load(ownerId)),
    update: (ownerId, change) =>
      mutex.runExclusive(async () => save(ownerId, change(await load(ownerId)))),

    /** Moves an unreadable replica to another key, and puts `fill(a new replica)` in its place. */
    replaceUnreadable: (ownerId, fill) =>
      mutex.runExclusive(async () => {
        if (await load(ownerId).catch(() => null)) return;
        const key = storageKey(ownerId);
        await keyValue.setItem(`${key}.unreadable`, await keyValue.getItem(key));
        await save(ownerId, fill(createReplica(randomUUID())));
      }),
  };
};
