import { uploadFileName } from '@treadline/contract/upload-key.js';
import { Mutex } from 'async-mutex';
import { uploadKeyOf } from '../../rules/import/content-hash.js';
import { createOnlineMatcher } from '../../rules/import/online-match.js';
import { receiptsOf } from '../../rules/receipts.js';

const selectIds = (sql, ownerId, condition) =>
  sql.all(`SELECT id FROM traces WHERE owner_id = ? AND ${condition}`, [ownerId]);

/**
 * Looks for each imported trace, once, among the user's traces at OpenStreetMap, and gives it the
 * upload key that its content has on all of their phones. Both need a connection, so a trace that
 * was imported offline waits for the next chance, and is not uploaded before it.
 */
export const createOnlineImports = ({
  ownerId,
  storage,
  preferences,
  sync,
  library,
  onlineTraces,
}) => {
  const queue = new Mutex();
  const readIds = (condition) => storage.read((sql) => selectIds(sql, ownerId, condition));

  const checkAll = async () => {
    const unchecked = await readIds('import_origin IS NOT NULL');
    if (unchecked.length === 0) return;
    if (!(await preferences.load()).publishingSecret) await sync.syncNow();
    const { publishingSecret } = await preferences.load();
    const online = await onlineTraces.list();
    const byName = new Map(online.map((copy) => [copy.fileName, copy]));
    const findByKey = (uploadKey) => byName.get(uploadFileName(uploadKey));
    const findByOrigin = createOnlineMatcher(online);

    await library.changeEach(unchecked, (trace) => {
      if (trace.importOrigin === null) return null;
      // A backup may have told it of an upload under another key.
      if (receiptsOf(trace).length > 0) return { importOrigin: null };
      const uploadKey = uploadKeyOf(trace.contentHash, publishingSecret);
      // Before a fuller copy replaced its points it had another key, which a second phone may have used.
      const copy = findByKey(uploadKey) ?? findByKey(trace.uploadKey) ?? findByOrigin(trace);
      const { remoteId, fileName } = copy ?? {};
      const uploadHold = copy && { reason: 'alreadyOnline', remoteId, fileName };
      return { importOrigin: null, uploadKey, uploadHold };
    });
  };

  const check = () => queue.runExclusive(checkAll);

  return {
    check,
    /** How many of these traces, just imported, OpenStreetMap already has. */
    countOnline: async (traces) => {
      await check();
      const online = await readIds("upload_hold ->> 'reason' = 'alreadyOnline'");
      const ids = new Set(online.map(({ id }) => id));
      return traces.filter(({ id }) => ids.has(id)).length;
    },
  };
};
