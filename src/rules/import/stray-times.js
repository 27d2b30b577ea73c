/** Up to this many points in a row may have a wrong time. More are a stretch of their own. */
export const MAX_STRAY_TIMES = 20;

/** A clock that was never set reads 1970, or 1980 by GPS, or the last day of 1989 on a Garmin. */
const EARLIEST_MS = Date.UTC(1991, 0, 1);
/** Generous, since the phone's own clock may be the wrong one. */
const FUTURE_MARGIN_MS = 366 * 86_400_000;

export const withPossibleTimes = (points, nowMs) =>
  points.filter(({ timeMs }) => timeMs >= EARLIEST_MS && timeMs <= nowMs + FUTURE_MARGIN_MS);

/** Which way time mostly runs: 'forward', 'backward', or 'still' where one time was made up for all. */
export const directionOfTime = (points) => {
  let forwardCount = 0;
  let backwardCount = 0;
  for (let index = 1; index < points.length; index += 1) {
    const stepMs = points[index].timeMs - points[index - 1].timeMs;
    if (stepMs > 0) forwardCount += 1;
    else if (stepMs < 0) backwardCount += 1;
  }
  if (forwardCount + backwardCount === 0 && points.length > MAX_STRAY_TIMES) return 'still';
  return backwardCount > forwardCount ? 'backward' : 'forward';
};

/** How many points in a row are on the wrong side of `other`, or Infinity if they are no strays. */
const countStrays = (points, fromIndex, step, other) => {
  const { segment } = points[fromIndex];
  for (let count = 1; count <= MAX_STRAY_TIMES; count += 1) {
    const next = points[fromIndex + count * step];
    // A whole segment is merely out of place, and is sorted later.
    if (next?.segment !== segment && other.segment !== segment) return Infinity;
    if (next === undefined || (next.timeMs - other.timeMs) * step >= 0) return count;
  }
  return Infinity;
};

/**
 * Drops points whose times are out of order. Where time steps back, either those just before are
 * too late or those just after are too early, and the fewer are the wrong ones. If both are many,
 * time really goes back, and all stay.
 *
 * Call the result with each page. It holds back the last few points until `isLast`.
 */
export const createStrayTimeFilter = (onStrays) => {
  const kept = [];
  let waiting = [];

  const judgeStepBack = (index) => {
    const point = waiting[index];
    const lateCount = countStrays(kept, kept.length - 1, -1, point);
    const earlyCount = countStrays(waiting, index, 1, kept.at(-1));
    const fitsBeforeLate = kept.length > lateCount;
    if (lateCount === Infinity && earlyCount === Infinity) kept.push(point);
    else if (lateCount < earlyCount || (lateCount === earlyCount && fitsBeforeLate)) {
      kept.splice(-lateCount, lateCount, point);
      onStrays(lateCount);
    } else onStrays(1);
  };

  return (points, isLast) => {
    waiting = waiting.concat(points);
    const judgedCount = isLast ? waiting.length : waiting.length - MAX_STRAY_TIMES;
    for (let index = 0; index < judgedCount; index += 1) {
      const point = waiting[index];
      if (kept.length > 0 && point.timeMs < kept[kept.length - 1].timeMs) judgeStepBack(index);
      else kept.push(point);
    }
    waiting.splice(0, judgedCount);
    return kept.splice(0, isLast ? kept.length : kept.length - 2 * MAX_STRAY_TIMES);
  };
};
