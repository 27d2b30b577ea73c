import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDatabase } from '../../backend/src/config/database.js';
import { createTestDatabase } from '../helpers/test-database.js';

test('a connection sets nothing as it starts, which PgBouncer would refuse', async (t) => {
  const { url, drop } = await createTestDatabase();
  const database = createDatabase({ config: { DATABASE_URL: url }, log: { warn: () => {} } });
  t.after(() => database.close().then(drop));

  const setAtStart = await database.query(
    `SELECT name FROM pg_settings
     WHERE source = 'client' AND name NOT IN ('client_encoding', 'application_name')`,
  );
  assert.equal(setAtStart, undefined);

  const { timeout } = await database.transaction(({ query }) =>
    query("SELECT current_setting('idle_in_transaction_session_timeout') AS timeout"),
  );
  assert.equal(timeout, '10s');
});
