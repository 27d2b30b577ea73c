import { pairPoints, SAME_TIME_MS } from '../../rules/import/same-journey.js';

/** Reading this many points costs no more than halving further. */
const NEAR_ENOUGH_COUNT = 512;

const readPoint = async (track, seq) =>
  (await track.readPages({ fromSeq: seq, toSeq: seq }).next()).value[0];

/** The pages of a track from shortly before a time. Halving finds the place, so the rest is never read. */
const readFrom = async (track, timeMs) => {
  let [fromSeq, beyondSeq] = [0, track.pointCount];
  while (beyondSeq - fromSeq > NEAR_ENOUGH_COUNT) {
    const seq = (fromSeq + beyondSeq) >> 1;
    if ((await readPoint(track, seq)).timeMs < timeMs) fromSeq = seq + 1;
    else beyondSeq = seq;
  }
  return track.readPages({ fromSeq, toSeq: track.pointCount - 1 });
};

/** How many points two tracks, each `{ pointCount, readPages(range) }`, have in common. */
export const countSharedPoints = async (track, other, pause) => {
  const starts = [await readPoint(track, 0), await readPoint(other, 0)];
  const fromMs = Math.max(...starts.map(({ timeMs }) => timeMs)) - SAME_TIME_MS;
  const otherPages = await readFrom(other, fromMs);
  let others = [];
  let sharedCount = 0;

  for await (const page of await readFrom(track, fromMs)) {
    // The other track may be far denser, so it too is taken a page at a time.
    for (let points = page; points.length > 0;) {
      if (others.length === 0) others = (await otherPages.next()).value;
      if (others === undefined) return sharedCount;
      const paired = pairPoints(points, others);
      sharedCount += paired.pairCount;
      [points, others] = paired.rests;
      await pause();
    }
  }
  return sharedCount;
};
