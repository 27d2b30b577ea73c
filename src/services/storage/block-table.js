import { BLOCK_LEVELS } from '../../rules/track/blocks.js';
import { groupAt, positionOf } from '../../rules/track/slots.js';
import { insertRows } from './insert-rows.js';
import { decodeBlockPart, encodeBlockPart } from './track-codec.js';

const PARTS = ['summary', 'line', 'profile'];

/** The blocks of one level that hold a range, as far as they are there. */
export const selectBlocks = async (sql, { contentsKey, stretches }, run, parts) => {
  const { level, fromSeq, toSeq } = run;
  const size = BLOCK_LEVELS[level].pointCount;
  const columns = ['summary', ...parts];
  const rows = await sql.all(
    `SELECT position, ${columns} FROM blocks
     WHERE contents_key = ? AND level = ? AND position BETWEEN ? AND ? ORDER BY position`,
    [contentsKey, level, positionOf(stretches, size, fromSeq), positionOf(stretches, size, toSeq)],
  );
  return rows.map((row) => {
    const group = groupAt(stretches, size, row.position);
    const block = { level };
    for (const part of columns) block[part] = decodeBlockPart(part, row[part], group);
    return block;
  });
};

/** Each block has its `group` beside its parts. */
export const insertBlocks = (sql, track, level, blocks) =>
  insertRows(
    sql,
    `blocks (contents_key, level, position, ${PARTS})`,
    blocks.map((block) => [
      track.contentsKey,
      level,
      block.group.position,
      ...PARTS.map((part) => encodeBlockPart(part, block[part], block.group)),
    ]),
  );

export const deleteBlocks = (sql, track, level, fromPosition, toPosition) =>
  sql.run('DELETE FROM blocks WHERE contents_key = ? AND level = ? AND position BETWEEN ? AND ?', [
    track.contentsKey,
    level,
    fromPosition,
    toPosition,
  ]);
