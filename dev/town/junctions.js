import { between, legsOf, meetingShare } from './plane.js';

const SLACK_M = 1;

const spanOf = ([from, to], axis) => [
  Math.min(from[axis], to[axis]) - SLACK_M,
  Math.max(from[axis], to[axis]) + SLACK_M,
];
const overlap = (a, b) => a[0] <= b[1] && b[0] <= a[1];

/** Joins ways wherever they meet. @returns junctions, each `{ at, neighbours }`. */
export const findJunctions = (ways) => {
  const legs = ways
    .flatMap(({ line }) => legsOf(line))
    .map((ends) => ({ ends, width: spanOf(ends, 0), height: spanOf(ends, 1) }));
  const junctions = new Map();

  const junctionAt = (at) => {
    const key = at.map(Math.round).join();
    if (!junctions.has(key)) junctions.set(key, { at, neighbours: [] });
    return junctions.get(key);
  };

  for (const { ends, width, height } of legs) {
    const shares = legs
      .filter((other) => overlap(width, other.width) && overlap(height, other.height))
      .map((other) => meetingShare(ends, other.ends))
      .filter((share) => share !== null);
    const stops = [0, ...shares, 1]
      .sort((a, b) => a - b)
      .map((share) => junctionAt(between(...ends, share)));
    for (const [from, to] of legsOf([...new Set(stops)])) {
      from.neighbours.push(to);
      to.neighbours.push(from);
    }
  }
  return [...junctions.values()];
};
