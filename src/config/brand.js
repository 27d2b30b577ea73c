/**
 * The Treadline mark, as strokes with round ends in a square box: a T whose bar is a mapped line
 * between two nodes and whose stem is a tread. `npm run brand` draws the icons from it.
 */
export const MARK = {
  boxSize: 100,
  strokeWidth: 9,
  path: [
    'M25.5 15a10.5 10.5 0 1 0-21 0a10.5 10.5 0 1 0 21 0',
    'H74.5a10.5 10.5 0 1 0 21 0a10.5 10.5 0 1 0-21 0',
    'M33 49.5L50 35.5L67 49.5',
    'M33 72.5L50 58.5L67 72.5',
    'M33 95.5L50 81.5L67 95.5',
  ].join(''),
};
