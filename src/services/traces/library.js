import { isUnsent } from '../../rules/receipts.js';
import { TOPICS } from '../../rules/topics.js';
import { withHold } from '../../rules/upload-holds.js';
import { selectTotals } from '../storage/trace-query.js';
import { selectTrace, updateTrace } from '../storage/trace-table.js';
import { pageThrough } from './page-through.js';

/** A recording's fixes wait behind each transaction. */
const TRACES_PER_WRITE = 25;

/** Questions and changes that concern many of the owner's traces at once. */
export const createLibrary = ({ ownerId, storage, traces, startPacing }) => {
  const listAll = async (query) => {
    const pace = startPacing({});
    const all = [];
    for await (const trace of pageThrough((page) => traces.list({ ...query, ...page }))) {
      all.push(trace);
      await pace(0);
    }
    return all;
  };

  /**
   * Applies `changesOf(trace)`, which is asked inside the transaction and may give null. Resolves
   * to the traces that it changed.
   */
  const changeEach = async (chosen, changesOf) => {
    const pace = startPacing({});
    const changed = [];
    for (let start = 0; start < chosen.length; start += TRACES_PER_WRITE) {
      const ids = chosen.slice(start, start + TRACES_PER_WRITE).map(({ id }) => id);
      await storage.change([TOPICS.library, ...ids.map(TOPICS.trace)], async (sql) => {
        for (const id of ids) {
          const trace = await selectTrace(sql, { ownerId, id });
          const changes = trace && changesOf(trace);
          if (changes) changed.push(await updateTrace(sql, trace, changes));
        }
      });
      await pace(0);
    }
    return changed;
  };

  /** The same for changes that the user makes. */
  const editEach = (chosen, changesOf) =>
    storage.inBulk(() =>
      changeEach(chosen, (trace) => {
        const changes = changesOf(trace);
        return changes && { ...changes, editedAtMs: Date.now() };
      }),
    );

  /** What was sent, or may have been, stays as it went. */
  const editUnsent = (chosen, changesOf) =>
    editEach(chosen, (trace) => (isUnsent(trace) ? changesOf(trace) : null));

  /** Resolves to how many went. It passes over any being uploaded, and stops early on Cancel. */
  const removeEach = async (chosen, { onProgress, signal } = {}) => {
    const pace = startPacing({ onProgress });
    let removedCount = 0;
    for (const [index, { id }] of chosen.entries()) {
      await pace(index / chosen.length);
      if (signal?.aborted) break;
      const trace = await traces.get(id);
      if (!trace || trace.uploadState === 'uploading') continue;
      await traces.remove(id);
      removedCount += 1;
    }
    return removedCount;
  };

  return {
    listAll,
    totals: (query) => storage.read((sql) => selectTotals(sql, ownerId, query)),
    changeEach,
    editEach,
    removeEach: (chosen, pacing) => storage.inBulk(() => removeEach(chosen, pacing)),
    setVisibility: (chosen, visibility) => editUnsent(chosen, () => ({ visibility })),
    setHold: (chosen, hold) => editUnsent(chosen, () => withHold(hold)),
    changeTags: (chosen, { added, removed }) =>
      editUnsent(chosen, ({ tags }) => ({
        tags: [...new Set([...tags.filter((tag) => !removed.includes(tag)), ...added])],
      })),
  };
};
