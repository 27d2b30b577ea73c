import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupProblem } from './setup-problem.js';

const DEV_DATABASE = 'treadline_dev';
const URL_SHAPE = 'postgresql://USER:PASSWORD@HOST:PORT/DATABASE';
const CONNECT_TIMEOUT_MS = 10_000;
// Where Linux distributions, and then Homebrew and Postgres.app, put the server's socket.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INVALID_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/**
 * A database on the local server, as the current user. The socket comes first, because Debian
 * lets a user in through it by name but asks for a password over TCP.
 */
export const localDatabaseUrl = (database, env = process.env, socketFolders = SOCKET_FOLDERS) => {
  const port = env.PGPORT || '5432';
  const user = env.PGUSER || userInfo().username;
  const host = env.PGHOST || socketFolders.find((it) => existsSync(`${it}/.s.PGSQL.${port}`));
  const query = host ? `?host=${encodeURIComponent(host)}` : '';
  return `postgresql://${encodeURIComponent(user)}@127.0.0.1:${port}/${database}${query}`;
};

const explain = (error, { host, port, user, database }, env) => {
  const server = `PostgreSQL at ${host}:${port}`;
  if (error.code === INVALID_DATABASE) {
    return `${server} has no database "${database}". Create it with "createdb ${database}", or set DATABASE_URL to another.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `${server} does not let "${user}" create a database. Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  if (error.code === INVALID_AUTHORIZATION && !env.DATABASE_URL) {
    return `${server} does not know "${user}". Run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL.`;
  }
  // With no password to give, pg fails in its own SASL code, with no error code.
  if (
    [INVALID_AUTHORIZATION, INVALID_PASSWORD].includes(error.code) ||
    /SASL/.test(error.message)
  ) {
    return `${server} refused the login of "${user}". Set DATABASE_URL to ${URL_SHAPE}.`;
  }
  return `Cannot reach ${server} (${error.code ?? error.message}). Start it, or set DATABASE_URL to a server that is running.`;
};

const createClient = (connectionString) => {
  const misshapen = new SetupProblem(`DATABASE_URL cannot be read. Write it as ${URL_SHAPE}.`);
  // pg would take any other text for a path on a host named "base".
  if (!/^postgres(ql)?:\/\//.test(connectionString)) throw misshapen;
  try {
    return new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  } catch {
    throw misshapen;
  }
};

/** Does some work on the server that DATABASE_URL names, or else on the local one. */
export const withPostgres = async (work, env = process.env) => {
  const client = createClient(env.DATABASE_URL || localDatabaseUrl('postgres', env));
  const fail = (error) => Promise.reject(new SetupProblem(explain(error, client, env)));
  try {
    await client.connect().catch(fail);
    return await work(client);
  } catch (error) {
    return await (error.code === INSUFFICIENT_PRIVILEGE ? fail(error) : Promise.reject(error));
  } finally {
    await client.end();
  }
};

/** The address of a database that answers: DATABASE_URL, or else a local one, created if new. */
export const prepareDevDatabase = (env = process.env) =>
  withPostgres(async (client) => {
    if (env.DATABASE_URL) return env.DATABASE_URL;
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [DEV_DATABASE]);
    if (found.rowCount === 0) await client.query(`CREATE DATABASE ${DEV_DATABASE}`);
    return localDatabaseUrl(DEV_DATABASE, env);
  }, env);
