import {
  BLOCK_LEVELS,
  blockOfBlocks,
  blockOfPoints,
  pieceOfPoints,
  summaryOfPieces,
} from '../../rules/track/blocks.js';
import { rangeLength } from '../../rules/track/ranges.js';
import { groupsFilled, slotOf } from '../../rules/track/slots.js';
import { toStoredPoints } from '../../rules/track/stored-points.js';
import { mergeSummaries, summarize } from '../../rules/track/summary.js';
import { insertBlocks } from './block-table.js';
import { PACK_SLOTS, insertPacks, packOf, pointsWithin } from './pack-table.js';
import { readBlocks, readPoints } from './track-reader.js';

const buildBlock = async (sql, track, { level, group, pointsInHand }) => {
  if (level > 0) {
    const run = { ...group, level: level - 1 };
    return blockOfBlocks(level, await readBlocks(sql, track, run, ['line', 'profile']));
  }
  const points = pointsWithin(pointsInHand, group);
  const isWhole = points.length === rangeLength(group);
  return blockOfPoints(isWhole ? points : await readPoints(sql, track, group));
};

/**
 * Writes the blocks for the groups that `groupsOfSize` names at each level, smallest first, and
 * returns the smallest.
 */
export const writeBlocks = async (sql, track, groupsOfSize, pointsInHand = []) => {
  const blocksByLevel = [];
  for (const [level, { pointCount: size }] of BLOCK_LEVELS.entries()) {
    // No range of points covers a block that starts before the first of them.
    const isEverRead = (group) =>
      rangeLength(group) > 0 && group.position * size >= slotOf(track.stretches, 0);
    const blocks = [];
    for (const group of groupsOfSize(size).filter(isEverRead)) {
      blocks.push({ group, ...(await buildBlock(sql, track, { level, group, pointsInHand })) });
    }
    await insertBlocks(sql, track, level, blocks);
    blocksByLevel.push(blocks);
  }
  return blocksByLevel[0];
};

/** Writes the packs and blocks that numbered points fill. Returns the new `tail`, and `blocks`. */
export const writeStoredPoints = async (sql, track, stored) => {
  const points = track.tail.concat(stored);
  const added = { fromSeq: stored[0].seq, toSeq: stored.at(-1).seq };
  const filled = (size) => groupsFilled(track.stretches, size, added);
  await insertPacks(sql, track, filled(PACK_SLOTS), (pack) => pointsWithin(points, pack));
  const tail = pointsWithin(points, packOf(track, added.toSeq + 1));
  return { tail, blocks: await writeBlocks(sql, { ...track, tail }, filled, points) };
};

/** Takes the sums of whole blocks as they are, so that an import measures each leg once. */
const summarizeUsing = (blocks, points) => {
  const whole = blocks.filter(({ group }) => group.fromSeq >= points[0].seq);
  if (whole.length === 0) return summarize(points);
  const pieceOf = (some) => (some.length > 0 ? [pieceOfPoints(some)] : []);
  return summaryOfPieces([
    ...pieceOf(points.slice(0, whole[0].group.fromSeq - points[0].seq)),
    ...whole,
    ...pieceOf(points.slice(whole.at(-1).group.toSeq + 1 - points[0].seq)),
  ]);
};

/**
 * The only way that new points are stored. Returns them as `stored`, with the longer `track`, which
 * the caller saves in the same transaction.
 */
export const extendTrack = async (sql, track, points, startsSegment) => {
  if (points.length === 0) return { track, stored: [] };
  const last = track.summary?.last ?? null;
  const followsErasure = track.stretches.at(-1).fromSeq > last?.seq;
  const { stored, climb } = toStoredPoints(points, {
    last,
    climb: track.climb,
    startsSegment: followsErasure
      ? (point) => startsSegment(point) || point === points[0]
      : startsSegment,
  });
  const { tail, blocks } = await writeStoredPoints(sql, track, stored);
  const summary = mergeSummaries(track.summary, summarizeUsing(blocks, stored));
  return { track: { ...track, summary, climb, tail }, stored };
};
