// On Android the share sheet returns while the receiving app may still be reading the file.
const SHARED_FILE_LIFE_MS = 10 * 60_000;

/** Temporary files on their way out of the app. None outlives its use. */
export const createOutgoingFiles = ({ files }) => {
  let cleared = null;

  /** Removes what a killed process left. Only once: later, the files there are in use. */
  const clearLeftovers = () => {
    // A file that will not go must not stop the app from starting; the next launch tries again.
    cleared ??= (async () => files.clearTemporary())().catch(() => {});
    return cleared;
  };

  const discard = async (file) => {
    try {
      await file.remove();
    } catch {
      // The next launch clears it.
    }
  };

  const discardOnFailure = async (file, work) => {
    try {
      await work();
    } catch (error) {
      await discard(file);
      throw error;
    }
  };

  const write = async (name, fill) => {
    await clearLeftovers();
    const file = await files.createTemporary(name);
    await discardOnFailure(file, () => fill((piece) => file.append(piece)));
    return file;
  };

  const share = async (file, mimeType) => {
    await discardOnFailure(file, () => files.share(file, { mimeType }));
    setTimeout(() => discard(file), SHARED_FILE_LIFE_MS).unref?.();
  };

  return { clearLeftovers, write, share };
};
