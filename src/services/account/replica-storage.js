import { Mutex } from 'async-mutex';
import { ZodError } from 'zod';
import { createStore } from 'zustand/vanilla';
import { AppError, failingAs } from '../../rules/app-error.js';
import { createReplica, parseReplica, writeReplica } from '../../rules/replica.js';

const parseStored = (text) => {
  try {
    return parseReplica(text);
  } catch (error) {
    const isDamaged = error instanceof SyntaxError || error instanceof ZodError;
    throw isDamaged ? new AppError('zones.unreadable') : error;
  }
};

/** The owner's replica, read once. `loaded` holds what is safely on disk, or null before that. */
export const createReplicaStorage = ({ ownerId, signal, keyValue, randomUUID }) => {
  const key = `treadline.preferences.${ownerId}`;
  const loaded = createStore(() => null);
  const mutex = new Mutex();
  const readText = failingAs('zones.unreadable', () => keyValue.getItem(key));
  const writeText = failingAs('settings.saveFailed', (...entry) => keyValue.setItem(...entry));

  const load = async () => {
    if (!loaded.getState()) {
      const text = await readText();
      loaded.setState(text === null ? createReplica(randomUUID()) : parseStored(text), true);
    }
    return loaded.getState();
  };

  const save = async (replica) => {
    if (replica === loaded.getState()) return replica;
    // The owner may have signed in again, and that account's copy is the newer one.
    if (signal.aborted) throw new AppError('network.cancelled');
    await writeText(key, writeReplica(replica));
    loaded.setState(replica, true);
    return replica;
  };

  return {
    loaded,
    read: async () => loaded.getState() ?? mutex.runExclusive(load),
    update: (change) => mutex.runExclusive(async () => save(change(await load()))),

    /** Moves an unreadable replica to another key, and puts `fill(a new replica)` in its place. */
    replaceUnreadable: (fill) =>
      mutex.runExclusive(async () => {
        if (await load().catch(() => null)) return;
        await writeText(`${key}.unreadable`, await readText());
        await save(fill(createReplica(randomUUID())));
      }),
  };
};
