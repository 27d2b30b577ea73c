import { legLengthM } from './summary.js';

// A profile is a list of samples `[distanceM, ele, seq]`, measured from its own first point.

const toDecimetre = (metres) => Math.round(metres * 10) / 10;

export const profileOfPoints = (points) => {
  const samples = [];
  let alongM = 0;
  points.forEach((point, index) => {
    if (index > 0) alongM += legLengthM(points[index - 1], point);
    if (point.ele !== null) samples.push([toDecimetre(alongM), point.ele, point.seq]);
  });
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

/** Keeps both ends, and the lowest and highest sample of each equal share of the distance. */
export const thinProfile = (samples, shareCount) => {
  if (samples.length <= 2 * shareCount) return samples;
  const first = samples[0];
  const last = samples[samples.length - 1];
  const shareM = (last[0] - first[0]) / shareCount || 1;
  const lowest = [];
  const highest = [];
  for (const sample of samples) {
    const share = Math.floor((sample[0] - first[0]) / shareM);
    if (!lowest[share] || sample[1] < lowest[share][1]) lowest[share] = sample;
    if (!highest[share] || sample[1] > highest[share][1]) highest[share] = sample;
  }
  return [...new Set([first, ...lowest, ...highest, last])]
    .filter(Boolean)
    .sort((a, b) => a[2] - b[2]);
};
