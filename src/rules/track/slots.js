// A point is stored in a slot, and stays there. Its `seq` is its place among the points that are
// left, so the two differ once points before it have been erased. Blocks are made of slots, which
// is why an erasure changes only the blocks that it touches.

/**
 * @typedef {object} Stretch Points that fill consecutive slots, up to the next stretch's first.
 * @property {number} fromSeq
 * @property {number} fromSlot
 * @property {number} segmentShift What erasures before them have added to their segment numbers.
 */

/** @type {Stretch[]} */
export const NOTHING_ERASED = [{ fromSeq: 0, fromSlot: 0, segmentShift: 0 }];

/** The last stretch that starts at or before a value, or else the first. */
const indexAt = (stretches, field, value) => {
  let low = 0;
  let high = stretches.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (stretches[middle][field] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
};

const stretchOf = (stretches, seq) => stretches[indexAt(stretches, 'fromSeq', seq)];

export const slotOf = (stretches, seq) => {
  const { fromSeq, fromSlot } = stretchOf(stretches, seq);
  return fromSlot + seq - fromSeq;
};

/** The `seq` of the first point in or after a slot. */
export const seqFrom = (stretches, slot) => {
  const index = indexAt(stretches, 'fromSlot', slot);
  const { fromSeq, fromSlot } = stretches[index];
  return Math.min(
    fromSeq + Math.max(0, slot - fromSlot),
    stretches[index + 1]?.fromSeq ?? Infinity,
  );
};

/** With the slots in groups of `size`, the position of the group that holds a point. */
export const positionOf = (stretches, size, seq) => Math.floor(slotOf(stretches, seq) / size);

/** The range of the points in one such group, which may be empty, and its first point's shift. */
export const groupAt = (stretches, size, position) => {
  const fromSeq = seqFrom(stretches, position * size);
  const toSeq = seqFrom(stretches, (position + 1) * size) - 1;
  return { position, fromSeq, toSeq, segmentShift: stretchOf(stretches, fromSeq).segmentShift };
};

/** The groups whose last slot is taken as the points of a range are appended. */
export const groupsFilled = (stretches, size, { fromSeq, toSeq }) => {
  const first = positionOf(stretches, size, fromSeq);
  const length = positionOf(stretches, size, toSeq + 1) - first;
  return Array.from({ length }, (_, index) => groupAt(stretches, size, first + index));
};

/** The stretches once a range is erased, and `addedSegments` is added to the segments after it. */
export const stretchesWithout = (stretches, { fromSeq, toSeq }, addedSegments) => {
  const nextSeq = toSeq + 1;
  const next = {
    ...stretchOf(stretches, nextSeq),
    fromSeq: nextSeq,
    fromSlot: slotOf(stretches, nextSeq),
  };
  const later = [next, ...stretches.filter((stretch) => stretch.fromSeq > nextSeq)];
  return [
    ...stretches.filter((stretch) => stretch.fromSeq < fromSeq),
    ...later.map((stretch) => ({
      fromSeq: stretch.fromSeq - (nextSeq - fromSeq),
      fromSlot: stretch.fromSlot,
      segmentShift: stretch.segmentShift + addedSegments,
    })),
  ];
};
