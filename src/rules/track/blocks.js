import { joinLines, lineOfPoints, simplifyLine } from './line.js';
import { joinProfiles, profileOfPoints, thinProfile } from './profile.js';
import { mergeSummaries, summarize } from './summary.js';

/**
 * Full blocks of points are summarised at three sizes, so a few dozen pieces cover any range of a
 * million-point track. These sizes are part of the stored format.
 */
export const BLOCK_LEVELS = [
  { pointCount: 256, maxVertices: 64, profileBuckets: 16 },
  { pointCount: 4096, maxVertices: 256, profileBuckets: 64 },
  { pointCount: 65_536, maxVertices: 384, profileBuckets: 96 },
];
const TOP_LEVEL = BLOCK_LEVELS.length - 1;
/** Below the smallest blocks lie the points themselves. */
export const POINT_LEVEL = -1;

/** Splits a range, in order, into runs of the largest whole blocks that fit. */
export const coverRange = ({ fromSeq, toSeq }, level = TOP_LEVEL) => {
  if (fromSeq > toSeq) return [];
  if (level === POINT_LEVEL) return [{ level, fromSeq, toSeq }];
  const { pointCount } = BLOCK_LEVELS[level];
  const start = Math.ceil(fromSeq / pointCount) * pointCount;
  const end = Math.floor((toSeq + 1) / pointCount) * pointCount;
  if (start >= end) return coverRange({ fromSeq, toSeq }, level - 1);
  return [
    ...coverRange({ fromSeq, toSeq: start - 1 }, level - 1),
    { level, fromSeq: start, toSeq: end - 1 },
    ...coverRange({ fromSeq: end, toSeq }, level - 1),
  ];
};

/** The run of smaller pieces that make up a block. */
export const runInside = ({ level, summary }) => ({
  level: level - 1,
  fromSeq: summary.first.seq,
  toSeq: summary.last.seq,
});

const toBlock = (level, summary, line, profile) => ({
  summary,
  line: simplifyLine(line, summary.bounds, BLOCK_LEVELS[level].maxVertices),
  profile: thinProfile(profile, BLOCK_LEVELS[level].profileBuckets),
});

export const summaryOfPieces = (pieces) =>
  pieces.reduce((merged, piece) => mergeSummaries(merged, piece.summary), null);

/** Points as a piece like a block, with its summary and the `parts` named, in full detail. */
export const pieceOfPoints = (points, parts = []) => {
  const alongM = [];
  const piece = { level: POINT_LEVEL, points, summary: summarize(points, alongM) };
  if (parts.includes('line')) piece.line = lineOfPoints(points);
  if (parts.includes('profile')) piece.profile = profileOfPoints(points, alongM);
  return piece;
};

export const blockOfPoints = (points) => {
  const { summary, line, profile } = pieceOfPoints(points, ['line', 'profile']);
  return toBlock(0, summary, line, profile);
};

export const blockOfBlocks = (level, blocks) =>
  toBlock(
    level,
    summaryOfPieces(blocks),
    joinLines(blocks.map(({ line }) => line)),
    joinProfiles(blocks),
  );
