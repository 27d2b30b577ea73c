import { randomBytes } from 'node:crypto';
import { localDatabaseUrl, withPostgres } from '../../dev/launcher/postgres.js';

const run = (sql) => withPostgres((client) => client.query(sql));

// Not `new URL`, which refuses the empty host of an address such as postgresql://me@/database.
const withDatabase = (url, name) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** A throwaway database, on the server that DATABASE_URL names or else on the local one. */
export const createTestDatabase = async () => {
  const name = `treadline_test_${randomBytes(6).toString('hex')}`;
  const serverUrl = process.env.DATABASE_URL;
  await run(`CREATE DATABASE ${name}`);
  return {
    url: serverUrl ? withDatabase(serverUrl, name) : localDatabaseUrl(name),
    drop: () => run(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
};
