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
  let runningJobCount = 0;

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

  const eraseUnderAll = async () => {
    const { lateZones } = await replica.read();
    if (!lateZones) return;
    const isAllStored = runningJobCount === 0;
    for (const zone of lateZones) await eraseUnder(zone);
    if (isAllStored) await replica.update((now) => ({ ...now, lateZones: undefined }));
  };

  /** After a failure, the next sync or launch tries again. */
  const apply = () => mutex.runExclusive(eraseUnderAll).catch(reportError);

  /** For a job that stores points by the zones that it began with, as an import does. */
  const applyAfter = async (job) => {
    runningJobCount += 1;
    try {
      return await job();
    } finally {
      runningJobCount -= 1;
      await apply();
    }
  };

  return { state, apply, applyAfter, dismiss: () => state.setState({ erased: null }) };
};
