import { runInside } from '../../rules/track/blocks.js';
import { selectPieces } from '../storage/track-table.js';

/**
 * Goes through a range in order, opening as few blocks as it can. `takeWhole` is offered each
 * block's summary. If it returns false, it is offered the smaller blocks inside, and in the end
 * the points go to `takePoint`.
 */
export const visitStretches = async (storage, { trackKey }, range, { takeWhole, takePoint }) => {
  const visit = async (part) => {
    for (const piece of await storage.read((sql) => selectPieces(sql, trackKey, part))) {
      if (takeWhole(piece.summary)) continue;
      if (piece.points) piece.points.forEach(takePoint);
      else await visit(runInside(piece));
    }
  };

  await visit(range);
};
