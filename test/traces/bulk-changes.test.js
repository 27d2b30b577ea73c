import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOPICS } from '../../src/rules/topics.js';
import { walk } from '../helpers/journey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

test('a job on many traces has the library read again once, even if it fails', async () => {
  const { services, phone } = await createTestApp();
  const { library, ends, traces } = services;
  const all = [await storeTrace(services, walk(0, 999)), await storeTrace(services, walk(0, 999))];
  const trims = await ends.planHiding(all.map(({ id }) => id));
  const fail = () => assert.fail('Halfway');
  let readCount = 0;
  phone.runtime.changes.subscribe(({ topics }) => (readCount += topics.includes(TOPICS.library)));

  const jobs = [
    () => ends.hide(trims),
    () => ends.undoHiding(trims),
    () => assert.rejects(library.editEach(all, fail), /Halfway/),
    () => traces.update(all[0].id, { name: 'Alone' }),
    () => library.removeEach(all),
  ];
  assert.ok(trims.every(({ ranges }) => ranges));
  for (const [index, job] of jobs.entries()) {
    await job();
    assert.equal(readCount, index + 1);
  }
});
