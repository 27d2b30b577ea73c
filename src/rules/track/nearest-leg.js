import { distanceM, distanceToLegM } from '../geo.js';

/**
 * Gives a function that says how far a place is from the line through some consecutive points, up to
 * `reachM`. It halves the line again and again, and passes over any part too short to come nearer.
 */
export const measureToLine = (points) => {
  let sumM = 0;
  const alongM = points.map(
    (point, index) => (sumM += distanceM(points[index - 1] ?? point, point)),
  );

  const search = (place, reachM, first, last) => {
    if (first > last) return reachM;
    const middle = (first + last) >> 1;
    const point = points[middle];
    const spreadM = Math.max(
      alongM[middle] - (alongM[first - 1] ?? 0),
      alongM[last] - alongM[middle],
    );
    if (distanceM(place, point) - spreadM >= reachM) return reachM;

    const from = points[middle - 1]?.segment === point.segment ? points[middle - 1] : point;
    const nearestM = Math.min(reachM, distanceToLegM(place, from, point));
    return search(place, search(place, nearestM, first, middle - 1), middle + 1, last);
  };

  return (place, reachM) => search(place, reachM, 0, points.length - 1);
};
