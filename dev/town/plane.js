// Flat geometry on [x, y] points, in metres east and north of the town's centre.

export const add = (a, b, scale = 1) => [a[0] + b[0] * scale, a[1] + b[1] * scale];
export const subtract = (a, b) => add(a, b, -1);
export const between = (a, b, share) => add(a, subtract(b, a), share);
export const gapM = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
export const angleRad = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);
export const step = (from, towardsRad, lengthM) =>
  add(from, [Math.cos(towardsRad), Math.sin(towardsRad)], lengthM);

const cross = (a, b) => a[0] * b[1] - a[1] * b[0];

export const legsOf = (line) => line.slice(1).map((end, index) => [line[index], end]);
export const closed = (polygon) => [...polygon, polygon[0]];
export const sidesOf = (polygon) => legsOf(closed(polygon));

/** Adds points to a line until none of its legs is longer than `stepM`. */
export const densify = (line, stepM) => [
  line[0],
  ...legsOf(line).flatMap(([from, to]) => {
    const count = Math.ceil(gapM(from, to) / stepM);
    return Array.from({ length: count }, (_, index) => between(from, to, (index + 1) / count));
  }),
];

export const shiftLeft = ([from, to], byM) =>
  [from, to].map((end) => step(end, angleRad(from, to) + Math.PI / 2, byM));

/** The part of a convex polygon that lies left of an endless line through two points. */
export const keepLeft = (polygon, [from, to]) => {
  const leftness = (point) => cross(subtract(to, from), subtract(point, from));
  return sidesOf(polygon).flatMap(([start, end]) => {
    const [first, second] = [leftness(start), leftness(end)];
    const kept = first >= 0 ? [start] : [];
    return first * second < 0 ? [...kept, between(start, end, first / (first - second))] : kept;
  });
};

export const split = (polygon, [from, to]) =>
  [keepLeft(polygon, [from, to]), keepLeft(polygon, [to, from])].filter((part) => part.length > 2);

/** Shrinks a convex, anticlockwise polygon. One that is too thin comes back empty. */
export const inset = (polygon, byM) =>
  sidesOf(polygon).reduce((rest, side) => keepLeft(rest, shiftLeft(side, byM)), polygon);

const TOUCHING = 1e-6;

/** How far along the first leg, from 0 to 1, the second crosses or touches it; else null. */
export const meetingShare = ([a, b], [c, d]) => {
  const [first, second, offset] = [subtract(b, a), subtract(d, c), subtract(c, a)];
  const turn = cross(first, second);
  if (Math.abs(turn) < TOUCHING) return null;
  const shares = [cross(offset, second) / turn, cross(offset, first) / turn];
  return shares.every((share) => share > -TOUCHING && share < 1 + TOUCHING) ? shares[0] : null;
};
