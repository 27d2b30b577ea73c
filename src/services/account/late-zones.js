import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

/**
 * A new phone may record before its first sync brings the owner's zones. This erases what they
 * would have kept out. The replica lists them until that is done, so a kill only delays it.
 *
 * State: `erased` is `{ pointCount, markerCount }` until the user has seen it.
 */
export const createLateZones = ({ replica, zoneCleanup, reportError }) => {
  const state = createStore(() => ({ erased: null }));
  const mutex = new Mutex();

  const eraseUnder = async (zone) => {
    const found = await zoneCleanup.survey(zone);
    if (found.pointCount + found.markerCount === 0) return;
    await zoneCleanup.erase(zone);
    state.setState(({ erased }) => ({
      erased: {
        pointCount: found.pointCount + (erased?.pointCount ?? 0),
        markerCount: found.markerCount + (erased?.markerCount ?? 0),
      },
    }));
  };

  const apply = async () => {
    const { lateZones } = await replica.read();
    if (!lateZones) return;
    for (const zone of lateZones) await eraseUnder(zone);
    await replica.update((now) => ({ ...now, lateZones: undefined }));
  };

  return {
    state,
    /** After a failure, the next sync or launch tries again. */
    apply: () => mutex.runExclusive(apply).catch(reportError),
    dismiss: () => state.setState({ erased: null }),
  };
};
