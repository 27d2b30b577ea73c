/** What a map view holds of the public traces that were loaded for the larger area around it. */
import { boundsOverlap, distanceM, toPlace, wrapLon } from '../geo.js';
import { boundsContain } from './area.js';

const createViewTest = ([west, south, east, north]) => {
  const [middle, reach] = [(west + east) / 2, (east - west) / 2];
  return (point) =>
    point[1] >= south && point[1] <= north && Math.abs(wrapLon(point[0] - middle)) <= reach;
};

export const countPointsInView = (traces, viewBounds) => {
  const isInView = createViewTest(viewBounds);
  let count = 0;
  for (const { bounds, lines, pointCount } of traces) {
    if (boundsContain(viewBounds, bounds)) count += pointCount;
    else if (boundsOverlap(viewBounds, bounds)) {
      for (const line of lines) count += line.filter(isInView).length;
    }
  }
  return count;
};

export const lengthInViewM = ({ lines }, viewBounds) => {
  const isInView = createViewTest(viewBounds);
  let lengthM = 0;
  for (const line of lines) {
    for (let index = 1; index < line.length; index += 1) {
      if (isInView(line[index - 1]) && isInView(line[index])) {
        lengthM += distanceM(toPlace(line[index - 1]), toPlace(line[index]));
      }
    }
  }
  return lengthM;
};

/** The traces with a point in view: in OSM's order, newest upload first, then the anonymous. */
export const tracesInView = (traces, viewBounds) => {
  const isInView = createViewTest(viewBounds);
  return traces
    .filter(({ bounds }) => boundsOverlap(viewBounds, bounds))
    .filter(({ lines }) => lines.some((line) => line.some(isInView)))
    .sort((a, b) => (a.kind === 'anonymous') - (b.kind === 'anonymous'));
};
