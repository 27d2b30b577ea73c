// Set arithmetic on lists of `{ fromSeq, toSeq }`, each list in order and without overlaps.

export const intersectRanges = (ranges, others) => {
  const shared = [];
  let [index, otherIndex] = [0, 0];
  while (index < ranges.length && otherIndex < others.length) {
    const [range, other] = [ranges[index], others[otherIndex]];
    const fromSeq = Math.max(range.fromSeq, other.fromSeq);
    const toSeq = Math.min(range.toSeq, other.toSeq);
    if (fromSeq <= toSeq) shared.push({ fromSeq, toSeq });
    if (range.toSeq === toSeq) index += 1;
    else otherIndex += 1;
  }
  return shared;
};

export const subtractRanges = (ranges, others) => {
  const outsideOthers = [{ toSeq: -Infinity }, ...others].map(({ toSeq }, index) => ({
    fromSeq: toSeq + 1,
    toSeq: (others[index]?.fromSeq ?? Infinity) - 1,
  }));
  return intersectRanges(ranges, outsideOthers);
};

/** Makes such a list of any ranges, joining those that overlap or follow on. */
export const mergeRanges = (ranges) => {
  const merged = [];
  for (const { fromSeq, toSeq } of [...ranges].sort((a, b) => a.fromSeq - b.fromSeq)) {
    const last = merged.at(-1);
    if (last && fromSeq <= last.toSeq + 1) last.toSeq = Math.max(last.toSeq, toSeq);
    else merged.push({ fromSeq, toSeq });
  }
  return merged;
};

/** Adds, in place, a point that comes after all the others. */
export const appendSeq = (ranges, seq) => {
  const last = ranges[ranges.length - 1];
  if (last?.toSeq === seq - 1) last.toSeq = seq;
  else ranges.push({ fromSeq: seq, toSeq: seq });
};

/** Unlike `mergeRanges`, this leaves ranges that follow on apart, so that no line joins them. */
export const uniteRanges = (ranges, others) =>
  [...ranges, ...subtractRanges(others, ranges)].sort((a, b) => a.fromSeq - b.fromSeq);

/** Where ranges lie once only the `surviving` points are left, and are numbered from zero again. */
export const rangesAfterErasure = (ranges, surviving) => {
  let index = 0;
  let erasedCount = surviving[0]?.fromSeq;
  return intersectRanges(ranges, surviving).map(({ fromSeq, toSeq }) => {
    for (; surviving[index].toSeq < fromSeq; index += 1) {
      erasedCount += surviving[index + 1].fromSeq - surviving[index].toSeq - 1;
    }
    return { fromSeq: fromSeq - erasedCount, toSeq: toSeq - erasedCount };
  });
};
