import { failingAs } from '../../rules/app-error.js';

/** A file that will not go must not fail the job that made it; the next launch clears it. */
const tidyUp = async (work) => {
  try {
    await work();
  } catch {}
};

/** Files on their way into or out of the app. No copy outlives its use. */
export const createPhoneFiles = ({ files }) => {
  const onDisk = failingAs('files.export.cannotWrite', (call) => call());

  /** Removes what a killed process left. Only at launch: later, the files there are in use. */
  const clearLeftovers = () => tidyUp(() => files.clearTemporary());

  const write = async (name, fill) => {
    const file = await onDisk(() => files.createTemporary(name));
    try {
      await fill((piece) => onDisk(() => file.append(piece)));
      return file;
    } catch (error) {
      await tidyUp(() => file.remove());
      throw error;
    }
  };

  /** Where the receiving app reads the file later, as on Android, the adapter keeps it for them. */
  const share = async (file, mimeType) => {
    try {
      await failingAs('files.export.cannotShare', files.share)(file, { mimeType });
    } finally {
      await tidyUp(() => file.remove());
    }
  };

  /** Lends the files that `take` gives to `work`. Resolves to null if there are none. */
  const lend = (take) => async (work) => {
    const taken = await failingAs('files.import.cannotRead', take)();
    if (taken.length === 0) return null;
    try {
      return await work(
        taken.map((file) => ({ ...file, read: failingAs('files.import.cannotRead', file.read) })),
      );
    } finally {
      for (const file of taken) await tidyUp(() => file.release());
    }
  };

  return {
    clearLeftovers,
    write,
    share,
    withPicked: lend(() => files.pick()),
    withOpened: lend(() => files.takeOpened()),
    watchOpened: (listener) => files.watchOpened(listener),
  };
};
