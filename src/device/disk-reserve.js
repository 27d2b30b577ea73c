import { File, Paths } from 'expo-file-system';

const RESERVE_BYTES = 8 * 1024 * 1024;

// The system empties the cache when space runs low, and backs up all but the database's folder.
const reserveFile = () => new File(Paths.document, 'SQLite', 'reserve');

const release = async () => {
  const file = reserveFile();
  if (file.exists) file.delete();
};

const hold = async () => {
  const file = reserveFile();
  if (file.exists && file.size === RESERVE_BYTES) return;
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(RESERVE_BYTES));
  } catch {
    // There is no room yet. The next call tries again.
    await release();
  }
};

/** Room set aside on the disk, since SQLite must write to its log even to delete. */
export const diskReserve = { hold, release };
