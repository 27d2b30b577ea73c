import { RADIANS_PER_DEGREE, bearingRad, distanceM } from '../../src/rules/geo.js';

const STRIDE_M = 5;

/** Whoever carries the phone faces the way that they last went. */
export const createCompass = (gps) => ({
  watch: async (onHeading) => {
    let behind = null;
    return gps.watch((fix) => {
      behind ??= fix;
      if (distanceM(behind, fix) < STRIDE_M) return;
      onHeading(bearingRad(behind, fix) / RADIANS_PER_DEGREE);
      behind = fix;
    });
  },
});
