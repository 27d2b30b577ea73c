import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ApiError } from '../utils/api-error.js';

const MIGRATIONS_PATH = fileURLToPath(new URL('../../migrations', import.meta.url));
const TIMEOUT_MS = 10_000;
/** SQLSTATEs for a lost connection, a lack of resources, a shutdown and a read-only standby. */
const OUTAGE_STATES = /^(08|53|57|25006)/;

const ignore = () => {};

export const reportOutage = (cause) => {
  if (cause instanceof pg.DatabaseError && !OUTAGE_STATES.test(cause.code)) throw cause;
  throw new ApiError('database_unavailable', 'The database is unavailable. Try again shortly.', {
    cause,
  });
};

const queriesOn = (connection) => ({
  /** Resolves to the statement's first row, if it has one. */
  query: (statement, values) =>
    connection.query(statement, values).then(({ rows }) => rows[0], reportOutage),
});

/** Processes that start together take turns, under an advisory lock. */
export const migrate = async (config) => {
  const client = new pg.Client({
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: TIMEOUT_MS,
  });
  client.on('error', ignore);
  await client.connect().catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`PostgreSQL cannot be reached at DATABASE_URL: ${reason}.`, { cause });
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_PATH,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: ignore,
    });
  } finally {
    await client.end();
  }
};

/** The pool replaces broken connections as it goes, so a PostgreSQL restart heals by itself. */
export const createDatabase = ({ config, log }) => {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  pool.on('error', (error) => log.warn('An idle database connection broke', error));
  // A connection that breaks while in use also fails its query, which is where it is reported.
  pool.on('connect', (client) => client.on('error', ignore));

  const transaction = async (work) => {
    const client = await pool.connect().catch(reportOutage);
    const { query } = queriesOn(client);
    let isBroken = false;
    try {
      await query('BEGIN');
      // Set here because a pooler such as PgBouncer refuses it as a parameter of the connection.
      await query(`SET LOCAL idle_in_transaction_session_timeout = ${TIMEOUT_MS}`);
      const result = await work({ query });
      await query('COMMIT');
      return result;
    } catch (error) {
      await query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  };

  return { ...queriesOn(pool), pool, transaction, close: () => pool.end() };
};
