import { mergeRestored } from '../../rules/restored-trace.js';
import { topicsOfTrace } from '../../rules/topics.js';
import { appendSeq } from '../../rules/track/range-sets.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { refreshOverview } from '../storage/trace-storage.js';
import { selectTrace, updateTrace } from '../storage/trace-table.js';

const isSamePoint = (a, b) => a.timeMs === b.timeMs && a.lat === b.lat && a.lon === b.lon;

/** Gives the function that restores a backup's trace over the copy that the phone already has. */
export const createRestoreOver = ({ storage }) => {
  /**
   * Either side may have erased points since they parted. Gives the ranges of the backup's points
   * that the copy has, or null if the copy has others too.
   */
  const findSurviving = async (copy, pages) => {
    const ownPages = storage.readPages(copy);
    const surviving = [];
    let ownPage = [];
    let index = 0;
    let seq = 0;
    let matchedCount = 0;
    for await (const page of pages) {
      for (const point of page) {
        if (index === ownPage.length && matchedCount < copy.storedPointCount) {
          ownPage = (await ownPages.next()).value;
          index = 0;
        }
        if (index < ownPage.length && isSamePoint(point, ownPage[index])) {
          appendSeq(surviving, seq);
          index += 1;
          matchedCount += 1;
        }
        seq += 1;
      }
    }
    return matchedCount === copy.storedPointCount ? surviving : null;
  };

  /**
   * Reads all of the backup's `pages` of points before it changes anything, since an archive's
   * checksum is known only at its end. Resolves to the outcome that `mergeRestored` names.
   */
  return async (copy, { ownerId, trace, pointCount }, pages) => {
    // Another account's backup does not choose this one's visibility.
    const backedUp = ownerId === copy.ownerId ? trace : { ...trace, visibility: undefined };
    const bringsNothing =
      pointCount === copy.storedPointCount &&
      mergeRestored(copy, backedUp, [wholeRange(copy)]).outcome === 'same';
    if (bringsNothing) return 'same';

    const surviving = await findSurviving(copy, pages);
    return storage.change(topicsOfTrace(copy.id), async (sql) => {
      const current = await selectTrace(sql, copy);
      if (!current) return 'same';
      const hasSamePoints = current.trackKey === copy.trackKey;
      const { changes, outcome } = mergeRestored(
        current,
        backedUp,
        hasSamePoints ? surviving : null,
      );
      const saved = await updateTrace(sql, current, changes);
      if ('trim' in changes) await refreshOverview(sql, saved);
      return outcome;
    });
  };
};
