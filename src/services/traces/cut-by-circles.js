import { legLengthM } from '../../rules/track/summary.js';
import { circlesWithin, createZoneFinder, isInside } from '../../rules/zones.js';
import { visitStretches } from './visit-stretches.js';

/** Wider bounds occur near a pole, where their corners no longer enclose them. */
const MAX_FLAT_WIDTH_DEG = 1;

const encloses = (circle, [west, south, east, north]) =>
  east - west < MAX_FLAT_WIDTH_DEG &&
  [south, north].every((lat) => [west, east].every((lon) => isInside(circle, { lat, lon })));

/** Gathers consecutive stretches, each wholly inside one circle or outside all, into ranges. */
const createCut = (circles) => {
  const { zoneAt, zoneBetween } = createZoneFinder(circles);
  const result = { ranges: [], cutM: 0, circles: new Set() };
  let previous = null;

  const addStretch = ({ first, last, distanceM }, around) => {
    const crossed = previous?.last.segment === first.segment && zoneBetween(previous.last, first);
    if (crossed) {
      result.cutM += legLengthM(previous.last, first);
      result.circles.add(crossed);
    }
    if (around) {
      result.cutM += distanceM;
      result.circles.add(around);
    } else if (!previous || previous.around || crossed) {
      result.ranges.push({ fromSeq: first.seq, toSeq: last.seq });
    } else {
      result.ranges[result.ranges.length - 1].toSeq = last.seq;
    }
    previous = { last, around };
  };

  const addPoint = (point) =>
    addStretch({ first: point, last: point, distanceM: 0 }, zoneAt(point));

  return { result, addStretch, addPoint };
};

/**
 * Finds the parts of a range that lie outside every circle. It opens only the blocks that a
 * circle's edge may run through. Returns those `ranges`, the length cut and the circles that cut.
 */
export const cutByCircles = async (storage, trace, range, circles) => {
  const cut = createCut(circles);
  if (circles.length === 0) return { ...cut.result, ranges: [range] };

  const takeWhole = (summary) => {
    const nearby = circlesWithin(circles, summary.bounds);
    const around = nearby.find((circle) => encloses(circle, summary.bounds));
    const isWhole = nearby.length === 0 || around !== undefined;
    if (isWhole) cut.addStretch(summary, around);
    return isWhole;
  };

  await visitStretches(storage, trace, range, { takeWhole, takePoint: cut.addPoint });
  return cut.result;
};
