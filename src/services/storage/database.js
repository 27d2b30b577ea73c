import { Mutex } from 'async-mutex';
import { AppError, failingAs } from '../../rules/app-error.js';
import { MIGRATIONS } from './migrations/index.js';

// With synchronous = NORMAL, a flat battery could cost the last commits.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;
// Gives deleted pages back to the disk. It takes effect only in an empty file, or with a VACUUM.
const SHRINK_ON_DELETE = 'PRAGMA auto_vacuum = FULL';
const EMPTY_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';
const IS_RECORDING = "EXISTS (SELECT 1 FROM traces WHERE state IN ('recording', 'autoPaused'))";
const SQLITE_FULL_TEXT = 'disk is full';

const inTransaction = async (sql, work) => {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and objects to being asked again.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
};

const prepare = async (sql) => {
  const [{ user_version: storedVersion }] = await sql.all('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) throw new AppError('storage.tooNew');
  await sql.exec(storedVersion === 0 ? `${SHRINK_ON_DELETE}; ${PRAGMAS}` : PRAGMAS);
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await inTransaction(sql, () =>
      sql.exec(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
};

/**
 * The one connection to SQLite. All access waits in a queue, since expo-sqlite's own transactions
 * take no lock. A database that will not open is reported and left as it is.
 */
export const createDatabase = ({ openDatabase, diskReserve }) => {
  const queue = new Mutex();
  let connection = null;
  let isReady = false;

  /** Only SQLite's own errors become storage errors, so that a bug of ours stays visible. */
  const callSqlite = async (call) => {
    try {
      return await call();
    } catch (cause) {
      const otherCode = isReady ? 'storage.failed' : 'storage.cannotOpen';
      const isFull = String(cause?.message).includes(SQLITE_FULL_TEXT);
      throw new AppError(isFull ? 'storage.full' : otherCode, {}, { cause });
    }
  };

  const sql = {
    exec: (text) => callSqlite(() => connection.execAsync(text)),
    run: (text, values = []) => callSqlite(() => connection.runAsync(text, values)),
    all: (text, values = []) => callSqlite(() => connection.getAllAsync(text, values)),
  };

  /** Even deleting starts by writing to the log, so on a full disk it needs the room set aside. */
  const evenIfFull = async (work) => {
    try {
      return await work();
    } catch (error) {
      // With no room for the log's index, opening fails with a plain I/O error.
      if (!['storage.full', 'storage.cannotOpen'].includes(error.code)) throw error;
      await failingAs(error.code, diskReserve.release)();
      await sql.exec(EMPTY_LOG);
      return work();
    }
  };

  const enqueue = (work) =>
    queue.runExclusive(async () => {
      if (!isReady) {
        connection ??= await callSqlite(openDatabase);
        await evenIfFull(() => prepare(sql));
        isReady = true;
      }
      return work(sql);
    });

  const setRoomAside = failingAs('storage.failed', diskReserve.hold);

  /** Deleted rows live on in the write-ahead log until it is emptied. Every deletion ends so. */
  const emptyLog = () => enqueue(() => evenIfFull(() => sql.exec(EMPTY_LOG)).then(setRoomAside));

  /** A transaction that frees room, and so must work on a full disk. Empty the log afterwards. */
  const erase = (work) => {
    const workAndNote = async () => {
      await sql.run('INSERT OR IGNORE INTO pending_rebuild VALUES (1)');
      return work(sql);
    };
    return enqueue(() => evenIfFull(() => inTransaction(sql, workAndNote)));
  };

  const rebuildIfAny = async (rows) => {
    if ((await enqueue(() => sql.all(`SELECT 1 FROM ${rows}`))).length === 0) return;
    const rebuild = () => sql.exec(`${SHRINK_ON_DELETE}; VACUUM; DELETE FROM pending_rebuild`);
    await enqueue(() => evenIfFull(rebuild)).finally(emptyLog);
  };

  return {
    read: enqueue,
    write: (work) => enqueue(() => inTransaction(sql, work)),
    erase,
    emptyLog,
    setRoomAside,
    /** A file that the first release made does not shrink until it has been rebuilt, once. */
    makeShrinkable: () => rebuildIfAny('pragma_auto_vacuum WHERE auto_vacuum = 0'),
    /**
     * SQLite overwrites a deleted row, but not the stale copy that is now and then left in a page's
     * spare room when rows move. Only rebuilding the file removes those. All else waits for that,
     * so it is put off while fixes are coming in.
     */
    removeStaleCopies: () => rebuildIfAny(`pending_rebuild WHERE NOT ${IS_RECORDING}`),
  };
};
