const RESERVE_BYTES = 8 * 1024 * 1024;

/** The disk reserve adapter on Node. Only a file database has a `disk` that can fill up. */
export const createDiskReserve = (disk = { freeBytes: Infinity, reservedBytes: 0 }) => {
  const reserve = async (sizeBytes) => {
    const addedBytes = sizeBytes - disk.reservedBytes;
    if (addedBytes > disk.freeBytes) return;
    disk.freeBytes -= addedBytes;
    disk.reservedBytes = sizeBytes;
  };
  return { hold: () => reserve(RESERVE_BYTES), release: () => reserve(0) };
};
