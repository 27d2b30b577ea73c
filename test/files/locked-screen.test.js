import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importContent } from '../helpers/gpx-files.js';
import { backUp, createTestApp } from '../helpers/test-app.js';
import { setUpUploadRig, WALK } from '../helpers/upload-rig.js';

const rig = setUpUploadRig();

test('an upload, a backup and an import finish while Android has frozen the timers', async (t) => {
  const app = await rig.phoneWithTrace();
  const otherApp = await createTestApp();
  await Promise.all([app, otherApp].map(({ phone }) => phone.setForeground(false)));
  // Every step now seems long, so each job gives way as often as it can.
  let elapsedMs = performance.now();
  t.mock.method(performance, 'now', () => (elapsedMs += 30));
  const setRealTimeout = setTimeout;
  t.mock.method(globalThis, 'setTimeout', () => setRealTimeout(() => {}));

  await app.upload();
  await importContent(otherApp.services, await backUp(app));

  assert.equal((await app.stored()).uploadState, 'uploaded');
  assert.equal((await otherApp.services.traces.list())[0].pointCount, WALK.length);
});
