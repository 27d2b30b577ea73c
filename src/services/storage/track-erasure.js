import { BLOCK_LEVELS, summaryOfPieces } from '../../rules/track/blocks.js';
import { NO_CLIMB } from '../../rules/track/climb.js';
import { rangeLength } from '../../rules/track/ranges.js';
import { groupAt, positionOf, stretchesWithout } from '../../rules/track/slots.js';
import { deleteBlocks } from './block-table.js';
import { PACK_SLOTS, deletePacks, insertPacks, packAt } from './pack-table.js';
import { readPieces, readPoints } from './track-reader.js';
import { insertTrack, pointCountOf, updateTrack } from './track-table.js';
import { writeBlocks } from './track-writer.js';

/** The first and last groups of slots that a gap changes. The point after it starts a segment. */
const edgePositions = ({ stretches }, size, gap) =>
  [gap.fromSeq, gap.toSeq + 1].map((seq) => positionOf(stretches, size, seq));

/** Leaves out repeats, and the group that is still being filled, which has no row. */
const storedPositions = ({ stretches, pointCount }, size, positions) =>
  [...new Set(positions)].filter((position) => position < positionOf(stretches, size, pointCount));

/** What must be added to the segments after a gap, so that no line joins across it. */
const segmentsAddedBy = async (sql, track, gap) => {
  const segmentAt = async (seq) =>
    (await readPoints(sql, track, { fromSeq: seq, toSeq: seq }))[0].segment;
  if (gap.toSeq + 1 === track.pointCount) return 0;
  const wanted = gap.fromSeq > 0 ? (await segmentAt(gap.fromSeq - 1)) + 1 : 0;
  return wanted - (await segmentAt(gap.toSeq + 1));
};

const eraseFromPacks = async (sql, track, gap) => {
  const addedSegments = await segmentsAddedBy(sql, track, gap);
  const survivorsOf = (points) => [
    ...points.filter(({ seq }) => seq < gap.fromSeq),
    ...points
      .filter(({ seq }) => seq > gap.toSeq)
      .map((point) => ({
        ...point,
        seq: point.seq - rangeLength(gap),
        segment: point.segment + addedSegments,
      })),
  ];
  const edges = edgePositions(track, PACK_SLOTS, gap);
  const survivorsAt = new Map();
  for (const position of storedPositions(track, PACK_SLOTS, edges)) {
    survivorsAt.set(position, survivorsOf(await readPoints(sql, track, packAt(track, position))));
  }
  const erased = {
    ...track,
    stretches: stretchesWithout(track.stretches, gap, addedSegments),
    pointCount: track.pointCount - rangeLength(gap),
    tail: survivorsOf(track.tail),
  };
  await deletePacks(sql, track, ...edges);
  const packs = [...survivorsAt.keys()].map((position) => packAt(erased, position));
  await insertPacks(sql, erased, packs, (pack) => survivorsAt.get(pack.position));
  return erased;
};

/**
 * Takes ranges of points out of a track, rewriting only the packs and blocks at their edges. An
 * empty gap just ends a segment. What is left becomes a new track, which is returned, so that
 * nobody goes on reading by the old numbers. In the same transaction, the caller gives it to the
 * trace and deletes the old track's row.
 */
export const eraseFromTrack = async (sql, track, gaps) => {
  const before = { ...track, pointCount: pointCountOf(track) };
  let after = before;
  // From the end, so that the gaps still to go keep their numbers.
  for (const gap of [...gaps].reverse()) {
    after = await eraseFromPacks(sql, after, gap);
    for (const [level, { pointCount: size }] of BLOCK_LEVELS.entries()) {
      await deleteBlocks(sql, track, level, ...edgePositions(before, size, gap));
    }
  }
  await writeBlocks(sql, after, (size) => {
    const edges = gaps.flatMap((gap) => edgePositions(before, size, gap));
    return storedPositions(before, size, edges).map((at) => groupAt(after.stretches, size, at));
  });
  const pieces = await readPieces(sql, after, { fromSeq: 0, toSeq: after.pointCount - 1 });
  const erased = {
    ...track,
    key: await insertTrack(sql, track.contentsKey),
    stretches: after.stretches,
    tail: after.tail,
    summary: summaryOfPieces(pieces),
    climb: gaps.at(-1).toSeq + 1 === before.pointCount ? NO_CLIMB : track.climb,
  };
  await updateTrack(sql, erased);
  return erased;
};
