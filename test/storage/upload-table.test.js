import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectUploadStates } from '../../src/services/storage/upload-table.js';
import { walk } from '../helpers/journey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

test('pages of upload states hold each trace once, even traces that start together', async () => {
  const { services, phone } = await createTestApp();
  const sql = { all: (...query) => phone.database.getAllAsync(...query) };
  for (const startedAt of [5, 5, 5, -1, 9]) await storeTrace(services, walk(0, 3), { startedAt });
  const oldestFirst = (await services.traces.list()).reverse();

  const states = [];
  for (const limit of [2, 1, 9]) {
    const page = { after: states.at(-1), limit };
    states.push(...(await selectUploadStates(sql, oldestFirst[0].ownerId, page)));
  }
  const idsOf = (traces) => traces.map(({ id }) => id);
  assert.deepEqual(idsOf(states), idsOf(oldestFirst));
});
