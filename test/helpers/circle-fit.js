import { bearingRad, distanceM } from '../../src/rules/geo.js';

export const FOUND_WITHIN_M = 50;

/** Kåsa's least-squares circle fit. Returns how far its centre lies from the home. */
export const fittingErrorM = (home, ends) => {
  const offsets = ends.map((end) =>
    [Math.sin, Math.cos].map((part) => distanceM(home, end) * part(bearingRad(home, end))),
  );
  const mean = (value) =>
    offsets.reduce((sum, offset) => sum + value(...offset), 0) / offsets.length;
  const [meanX, meanY] = [mean((x) => x), mean((_, y) => y)];
  const moment = (value) => mean((x, y) => value(x - meanX, y - meanY));
  const [xx, xy, yy] = [moment((x) => x * x), moment((x, y) => x * y), moment((_, y) => y * y)];
  const [xr, yr] = [moment((x, y) => x * (x * x + y * y)), moment((x, y) => y * (x * x + y * y))];
  const divisor = 2 * (xx * yy - xy * xy);
  return Math.hypot(meanX + (xr * yy - yr * xy) / divisor, meanY + (yr * xx - xr * xy) / divisor);
};
