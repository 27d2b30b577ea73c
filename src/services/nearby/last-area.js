import { Mutex } from 'async-mutex';
import { boundsOverlap } from '../../rules/geo.js';
import { addPage, beginLoading } from '../../rules/nearby/loaded-area.js';
import { deleteNearbyPages, insertNearbyPage, selectNearbyPage } from '../storage/nearby-table.js';

/**
 * Keeps the last area that had points, to show when loading fails after a relaunch. Only that one:
 * a history of areas would say where the user has been. It goes a page at a time, so that the
 * screen never waits long.
 */
export const createLastArea = ({ ownerId, storage }) => {
  const queue = new Mutex();
  let storedPages = [];

  const save = async (loaded) => {
    if (loaded.pointCount === 0) return;
    for (const [index, page] of loaded.pages.entries()) {
      if (storedPages[index] === page) continue;
      await storage.write(async (sql) => {
        if (index === 0) await deleteNearbyPages(sql, ownerId);
        await insertNearbyPage(sql, ownerId, loaded, index);
      });
      storedPages = loaded.pages.slice(0, index + 1);
    }
  };

  const find = async (viewBounds) => {
    let loaded = null;
    for (let index = 0; ; index += 1) {
      const row = await storage.read((sql) => selectNearbyPage(sql, ownerId, index));
      if (!row || !boundsOverlap(row.area.bounds, viewBounds)) return loaded;
      loaded = addPage(loaded ?? beginLoading(row.area, row.fetchedAtMs), row.page);
    }
  };

  return {
    save: (loaded) => queue.runExclusive(() => save(loaded)),
    /** Resolves to the stored area if a view takes in any of it, and otherwise to null. */
    find: (viewBounds) => queue.runExclusive(() => find(viewBounds)),
  };
};
