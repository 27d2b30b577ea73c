import { Mutex } from 'async-mutex';
import { wrapLon as wrapDegrees } from '../../rules/geo.js';
import { isGranted } from '../../rules/recording/live-reading.js';

/** Android reports every tremor of a hand, up to 20 times a second, and each would redraw the map. */
const MIN_TURN_DEG = 6;
const MIN_INTERVAL_MS = 200;

/** Which way the phone points. The compass runs only while it is watched, and the app is showing. */
export const createHeading = ({ compass, appState, position }) => {
  // The phone has one compass watch, so the next must not start before the last has stopped.
  const queue = new Mutex();

  /** Reports degrees from north, or null once they are unknown. Returns the function that stops it. */
  const watch = (onHeading) => {
    let isWatching = true;
    let stopCompass = null;
    let latestDeg = null;
    let shownDeg = null;
    let timer = null;

    const show = (degrees) => {
      clearTimeout(timer);
      timer = null;
      shownDeg = degrees;
      onHeading(degrees);
    };

    const handleReading = (degrees) => {
      latestDeg = degrees;
      const hasTurned =
        shownDeg === null || Math.abs(wrapDegrees(degrees - shownDeg)) >= MIN_TURN_DEG;
      if (hasTurned) timer ??= setTimeout(() => show(latestDeg), MIN_INTERVAL_MS);
    };

    const update = () =>
      queue.runExclusive(async () => {
        if (isWatching && appState.isForeground() && isGranted(position.state.getState().access)) {
          // Access can go between the check and the call. The map then simply has no cone.
          stopCompass ??= await compass.watch(handleReading).catch(() => null);
        } else if (stopCompass) {
          stopCompass();
          stopCompass = null;
          show(null);
        }
      });

    const stops = [
      appState.subscribe(update),
      position.state.subscribe(({ access }, before) => access !== before.access && update()),
    ];
    update();
    return () => {
      isWatching = false;
      stops.forEach((stop) => stop());
      update();
    };
  };

  return { watch };
};
