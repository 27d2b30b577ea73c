// Reads a track's points and blocks. It throws if any is missing, so a trace that is deleted in
// mid-export never yields part of a file.
import { AppError } from '../../rules/app-error.js';
import { POINT_LEVEL, coverRange, pieceOfPoints } from '../../rules/track/blocks.js';
import { rangeLength } from '../../rules/track/ranges.js';
import { seqFrom, slotOf } from '../../rules/track/slots.js';
import { selectBlocks } from './block-table.js';
import { selectPackedPoints } from './pack-table.js';

/** Points go missing in good order only while a track that has lost its trace is being erased. */
export const missingPointsError = async (sql, trackKey) => {
  const [trace] = await sql.all('SELECT name FROM traces WHERE track_key = ?', [trackKey]);
  return trace ? new AppError('storage.traceDamaged', trace) : new AppError('storage.traceChanged');
};

export const readPoints = async (sql, track, range) => {
  const points = await selectPackedPoints(sql, track, range);
  if (points.length < rangeLength(range)) throw await missingPointsError(sql, track.key);
  return points;
};

/** The run must be made of whole blocks of its level. */
export const readBlocks = async (sql, track, run, parts) => {
  const blocks = await selectBlocks(sql, track, run, parts);
  const pointCount = blocks.reduce((count, { summary }) => count + summary.pointCount, 0);
  if (pointCount !== rangeLength(run)) throw await missingPointsError(sql, track.key);
  return blocks;
};

const readLoosePoints = async (sql, track, run, parts) => [
  pieceOfPoints(await readPoints(sql, track, run), parts),
];

/** Covers a range with as few pieces as possible, none above the range's `level` if it has one. */
export const readPieces = async (sql, track, range, parts = []) => {
  const { stretches } = track;
  const slots = {
    fromSeq: slotOf(stretches, range.fromSeq),
    toSeq: slotOf(stretches, range.toSeq),
  };
  const pieces = [];
  for (const { level, fromSeq: fromSlot, toSeq: toSlot } of coverRange(slots, range.level)) {
    const toSeq = seqFrom(stretches, toSlot + 1) - 1;
    const run = { level, fromSeq: seqFrom(stretches, fromSlot), toSeq };
    const read = level === POINT_LEVEL ? readLoosePoints : readBlocks;
    if (rangeLength(run) > 0) pieces.push(...(await read(sql, track, run, parts)));
  }
  return pieces;
};
