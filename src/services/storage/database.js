import { Mutex } from 'async-mutex';
import { AppError } from '../../rules/app-error.js';
import { MIGRATIONS } from './migrations/index.js';

// With synchronous = NORMAL, a flat battery could cost the last commits.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;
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

const migrate = async (sql) => {
  const [{ user_version: storedVersion }] = await sql.all('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) throw new AppError('storage.tooNew');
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
export const createDatabase = ({ openDatabase }) => {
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

  const enqueue = (work) =>
    queue.runExclusive(async () => {
      if (!isReady) {
        connection ??= await callSqlite(openDatabase);
        await sql.exec(PRAGMAS);
        await migrate(sql);
        isReady = true;
      }
      return work(sql);
    });

  return {
    read: enqueue,
    write: (work) => enqueue(() => inTransaction(sql, work)),
    /** Deleted rows live on in the write-ahead log until it is emptied. */
    emptyLog: () => enqueue(() => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
};
