const POINT_TAG = /<(?:[\w.-]+:)?trkpt\s/g;
const LONGEST_TAG_START = 64;

/** Counts track points without parsing, which is many times faster. Returns the total so far. */
export const createPointCounter = () => {
  let count = 0;
  let carried = '';
  const countIn = (text) => text.match(POINT_TAG)?.length ?? 0;
  return (piece) => {
    // The end of the last piece comes along, since a tag may straddle the two.
    const text = carried + piece;
    count += countIn(text) - countIn(carried);
    carried = text.slice(-LONGEST_TAG_START);
    return count;
  };
};
