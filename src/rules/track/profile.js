import { legLengthM } from './summary.js';

// A profile is a list of samples `[distanceM, ele, seq]`, measured from its own first point.

const toDecimetre = (metres) => Math.round(metres * 10) / 10;

/** `alongM` holds the distance to each point, as `summarize` gives it. */
export const profileOfPoints = (points, alongM) => {
  const samples = [];
  for (let index = 0; index < points.length; index += 1) {
    const { ele, seq } = points[index];
    if (ele !== null) samples.push([toDecimetre(alongM[index]), ele, seq]);
  }
  return samples;
};

/** One profile from those of consecutive pieces, each `{ summary, profile }`. */
export const joinProfiles = (pieces) => {
  let endM = 0;
  return pieces.flatMap(({ summary, profile }, index) => {
    const startM = index > 0 ? endM + legLengthM(pieces[index - 1].summary.last, summary.first) : 0;
    endM = startM + summary.distanceM;
    return profile.map(([alongM, ele, seq]) => [toDecimetre(startM + alongM), ele, seq]);
  });
};

/** Keeps both ends, and the lowest and highest sample of each of some equal stretches. */
export const thinProfile = (samples, bucketCount) => {
  if (samples.length <= 2 * bucketCount) return samples;
  const first = samples[0];
  const last = samples[samples.length - 1];
  const bucketM = (last[0] - first[0]) / bucketCount || 1;
  const lowest = [];
  const highest = [];
  for (const sample of samples) {
    const bucket = Math.floor((sample[0] - first[0]) / bucketM);
    if (!lowest[bucket] || sample[1] < lowest[bucket][1]) lowest[bucket] = sample;
    if (!highest[bucket] || sample[1] > highest[bucket][1]) highest[bucket] = sample;
  }
  return [...new Set([first, ...lowest, ...highest, last])]
    .filter(Boolean)
    .sort((a, b) => a[2] - b[2]);
};
