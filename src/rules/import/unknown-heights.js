/** A true height of 0 is reached from one about this close to it. */
const NEAR_SEA_LEVEL_M = 10;
/** Zeros wait for a height to judge them by, but a file may hold nothing else. */
const MAX_WAITING_POINTS = 4096;

const isFar = (ele) => ele > NEAR_SEA_LEVEL_M || ele < -NEAR_SEA_LEVEL_M;

/**
 * Many loggers write 0 when they have no height. A run of zeros is taken as unknown unless the
 * height before it or the one after it is near sea level.
 *
 * Call the result with each page. It holds back points that end in zeros until `isLast`.
 */
export const createZeroHeightFilter = (onUnknown) => {
  let waiting = [];
  let lastEle = null;

  const settle = (points, fromIndex, toIndex, nextEle) => {
    const neighbours = [lastEle, nextEle].filter((ele) => ele !== null);
    if (neighbours.length === 0 || !neighbours.every(isFar)) return;
    const zeros = points.slice(fromIndex, toIndex).filter(({ ele }) => ele === 0);
    for (const point of zeros) point.ele = null;
    onUnknown(zeros.length);
  };

  return (page, isLast) => {
    const points = waiting.concat(page);
    let zerosFrom = -1;
    for (let index = 0; index < points.length; index += 1) {
      const { ele } = points[index];
      if (ele === 0) {
        if (zerosFrom === -1) zerosFrom = index;
      } else if (ele !== null) {
        if (zerosFrom !== -1) settle(points, zerosFrom, index, ele);
        zerosFrom = -1;
        lastEle = ele;
      }
    }
    const canWait = !isLast && points.length - zerosFrom <= MAX_WAITING_POINTS;
    waiting = zerosFrom !== -1 && canWait ? points.splice(zerosFrom) : [];
    if (zerosFrom !== -1 && !canWait) settle(points, zerosFrom, points.length, null);
    return points;
  };
};
