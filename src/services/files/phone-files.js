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

  /** Lets the user pick a file, and lends it to `work`. Resolves to null if they pick none. */
  const withPicked = async (work) => {
    const reading = failingAs('files.import.cannotRead', (call) => call());
    const file = await reading(() => files.pick());
    if (!file) return null;
    try {
      return await work({ ...file, read: (...stretch) => reading(() => file.read(...stretch)) });
    } finally {
      await tidyUp(() => file.release());
    }
  };

  return { clearLeftovers, write, share, withPicked };
};
