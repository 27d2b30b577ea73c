import { AppError } from '../../rules/app-error.js';
import {
  BLOCK_LEVELS,
  POINT_LEVEL,
  blockOfBlocks,
  blockOfPoints,
  blockRange,
  blocksFilled,
  coverRange,
} from '../../rules/track/blocks.js';
import { NO_CLIMB } from '../../rules/track/climb.js';
import { lineOfPoints } from '../../rules/track/line.js';
import { profileOfPoints } from '../../rules/track/profile.js';
import { rangeLength } from '../../rules/track/ranges.js';
import { toStoredPoints } from '../../rules/track/stored-points.js';
import { mergeSummaries, summarize } from '../../rules/track/summary.js';
import { insertPoints, selectPoints } from './point-table.js';

const PART_OF_POINTS = { line: lineOfPoints, profile: profileOfPoints };

const selectBlocks = async (sql, trackKey, run, parts) => {
  const columns = ['summary', ...parts];
  const rows = await sql.all(
    `SELECT ${columns} FROM blocks
     WHERE track_key = ? AND level = ? AND from_seq BETWEEN ? AND ? ORDER BY from_seq`,
    [trackKey, run.level, run.fromSeq, run.toSeq],
  );
  if (rows.length * BLOCK_LEVELS[run.level].pointCount < rangeLength(run)) {
    throw new AppError('storage.traceChanged');
  }
  return rows.map((row) => ({
    level: run.level,
    ...Object.fromEntries(columns.map((column) => [column, JSON.parse(row[column])])),
  }));
};

const selectLoosePoints = async (sql, trackKey, run, parts) => {
  const points = await selectPoints(sql, trackKey, run);
  const piece = { level: POINT_LEVEL, points, summary: summarize(points) };
  for (const part of parts) piece[part] = PART_OF_POINTS[part](points);
  return [piece];
};

/**
 * The pieces of one run from `coverRange`. Each has its `level`, its `summary` and the `parts`
 * asked for ('line', 'profile'); those at POINT_LEVEL have their `points` too.
 */
export const selectRun = (sql, trackKey, run, parts = []) =>
  (run.level === POINT_LEVEL ? selectLoosePoints : selectBlocks)(sql, trackKey, run, parts);

/** Covers a range with as few pieces as possible. */
export const selectPieces = async (sql, trackKey, range, parts) => {
  const pieces = [];
  for (const run of coverRange(range)) pieces.push(...(await selectRun(sql, trackKey, run, parts)));
  return pieces;
};

const buildBlock = async (sql, trackKey, { level, range, newPoints }) => {
  if (level > 0) {
    const run = { ...range, level: level - 1 };
    return blockOfBlocks(level, await selectBlocks(sql, trackKey, run, ['line', 'profile']));
  }
  const firstNewSeq = newPoints[0].seq;
  const olderPoints =
    range.fromSeq < firstNewSeq
      ? await selectPoints(sql, trackKey, { fromSeq: range.fromSeq, toSeq: firstNewSeq - 1 })
      : [];
  const start = Math.max(0, range.fromSeq - firstNewSeq);
  return blockOfPoints(olderPoints.concat(newPoints.slice(start, range.toSeq - firstNewSeq + 1)));
};

const insertFilledBlocks = async (sql, trackKey, newPoints) => {
  const countBefore = newPoints[0].seq;
  for (const { level, position } of blocksFilled(countBefore, countBefore + newPoints.length)) {
    const range = blockRange(level, position);
    const { summary, profile, line } = await buildBlock(sql, trackKey, { level, range, newPoints });
    await sql.run(
      'INSERT INTO blocks (track_key, level, from_seq, summary, profile, line) VALUES (?, ?, ?, ?, ?, ?)',
      [
        trackKey,
        level,
        range.fromSeq,
        ...[summary, profile, line].map((part) => JSON.stringify(part)),
      ],
    );
  }
};

export const insertTrack = async (sql) =>
  (await sql.run('INSERT INTO tracks (climb) VALUES (?)', [JSON.stringify(NO_CLIMB)]))
    .lastInsertRowId;

export const selectTrack = async (sql, trackKey) => {
  const [row] = await sql.all('SELECT summary, climb FROM tracks WHERE key = ?', [trackKey]);
  return { summary: JSON.parse(row.summary), climb: JSON.parse(row.climb) };
};

/**
 * The only way that points are stored. Call it in a transaction: it also writes the blocks that
 * they fill and the track's totals. Returns the points as stored.
 */
export const appendToTrack = async (sql, trackKey, points, startsSegment) => {
  if (points.length === 0) return [];
  const { summary, climb: climbSoFar } = await selectTrack(sql, trackKey);
  const { stored, climb } = toStoredPoints(points, {
    last: summary?.last ?? null,
    climb: climbSoFar,
    startsSegment,
  });
  await insertPoints(sql, trackKey, stored);
  await insertFilledBlocks(sql, trackKey, stored);
  await sql.run('UPDATE tracks SET summary = ?, climb = ? WHERE key = ?', [
    JSON.stringify(mergeSummaries(summary, summarize(stored))),
    JSON.stringify(climb),
    trackKey,
  ]);
  return stored;
};

export const selectUnownedTrackKeys = async (sql) =>
  (await sql.all('SELECT key FROM tracks WHERE key NOT IN (SELECT track_key FROM traces)')).map(
    (row) => row.key,
  );

export const deleteEmptiedTrack = async (sql, trackKey) => {
  await sql.run('DELETE FROM blocks WHERE track_key = ?', [trackKey]);
  await sql.run('DELETE FROM tracks WHERE key = ?', [trackKey]);
};
