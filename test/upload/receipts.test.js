import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { describeError } from '../../src/rules/app-error.js';
import { mayBeOnline, receiptsToShow, uploadStatusOf } from '../../src/rules/receipts.js';
import { ORIGIN } from '../helpers/journey.js';
import { createReleasedPhone } from '../helpers/released-stores.js';
import {
  WALK,
  intercept,
  loseReplies,
  reasonShown,
  setUpUploadRig,
} from '../helpers/upload-rig.js';

const MINUTE_MS = 60_000;
const FIRST_WORDS = { description: 'From my house', tags: [], visibility: 'identifiable' };
const ALL_POINTS = [{ fromSeq: 0, toSeq: WALK.length - 1 }];

const rig = setUpUploadRig();

const statusOf = async (app) => uploadStatusOf(await app.stored());

const editAfterLostReply = async () => {
  const app = await rig.phoneWithTrace(FIRST_WORDS);
  const reconnect = loseReplies(app.phone);
  await app.upload();
  reconnect();
  const { traces, preferences } = app.services;
  await traces.update(app.trace.id, { description: 'A lane', visibility: 'trackable' });
  await traces.setTrim(app.trace.id, [{ fromSeq: 133, toSeq: 300 }]);
  await preferences.saveZone({ name: 'Home', ...ORIGIN, radiusM: 200 });
  return app;
};

const assertShowsFirstVersion = async (app, status) => {
  const trace = await app.stored();
  const [{ details, ranges, pointCount }, ...others] = receiptsToShow(trace);
  assert.deepEqual(
    [uploadStatusOf(trace), mayBeOnline(trace), details, ranges, pointCount, others],
    [status, true, FIRST_WORDS, ALL_POINTS, WALK.length, []],
  );
  assert.equal(rig.osm.count('upload'), 1);
};

test('Retry after a lost reply and edits shows what went, and says that it is the earlier version', async () => {
  const app = await editAfterLostReply();
  await assertShowsFirstVersion(app, 'unanswered');
  await app.upload();
  await assertShowsFirstVersion(app, 'earlierVersion');
});

test('so does the next launch, without sending anything', async () => {
  const app = await editAfterLostReply();
  intercept(app.phone, '/traces', assert.fail);
  await app.relaunch();
  await new Promise((resolve) => {
    app.phone.runtime.changes.subscribe(async () => (await app.stored()).remoteId && resolve());
  });
  await assertShowsFirstVersion(app, 'earlierVersion');
});

test('with no edits since, a found upload is simply uploaded', async () => {
  const app = await rig.phoneWithTrace({ description: ' Mill\nLane ', tags: ['b', 'a'] });
  loseReplies(app.phone);
  await app.upload();
  await app.services.onlineTraces.refreshOne(app.trace.id);
  assert.equal(await statusOf(app), 'uploaded');
});

test('an upload that never arrived is ruled out, but only once it no longer can', async () => {
  const app = await rig.phoneWithTrace();
  intercept(app.phone, '/traces', () => Promise.reject(new TypeError('fetch failed')));
  await app.upload();
  assert.equal(await app.services.onlineTraces.refresh(), true);
  assert.equal(await statusOf(app), 'unanswered');

  app.phone.passTime(2 * MINUTE_MS);
  assert.equal(await app.services.onlineTraces.refresh(), false);
  const trace = await app.stored();
  assert.deepEqual([uploadStatusOf(trace), receiptsToShow(trace)], ['failed', []]);
  assert.match(reasonShown(app, trace), /does not have this trace/);
});

test('a refused Retry leaves the earlier attempt in doubt', async () => {
  const app = await editAfterLostReply();
  intercept(app.phone, '/traces', () => new Response('', { status: 413 }));
  await app.upload();
  await assertShowsFirstVersion(app, 'unanswered');
});

test('a plain 500 does not claim that OpenStreetMap took the file', async () => {
  const app = await rig.phoneWithTrace();
  rig.osm.fault('upload', 'status', { status: 500 });
  assert.match(reasonShown(app, await app.upload()), /^OpenStreetMap gave no clear answer/);
  app.phone.passTime(5 * MINUTE_MS);
  await app.services.onlineTraces.refresh();
  assert.equal(await statusOf(app), 'unanswered');
});

test('one call refreshes every status, so a failed import does not stay "Uploaded"', async () => {
  const app = await rig.phoneWithTrace();
  const chosen = [app.trace, await app.addTrace(), await app.addTrace()];
  const { onlineTraces, traces, uploader } = app.services;
  rig.osm.fault('upload', 'failImport', { times: 1 });
  await uploader.uploadSeveral(chosen);
  await rig.osm.finishImports();

  const callCount = rig.osm.count();
  await onlineTraces.refresh();
  const stored = await Promise.all(chosen.map(({ id }) => traces.get(id)));
  assert.deepEqual(
    stored.map(({ remoteStatus }) => remoteStatus),
    ['gone', 'published', 'published'],
  );
  assert.deepEqual([mayBeOnline(stored[0]), rig.osm.count()], [false, callCount + 1]);
});

test("another account's upload is not gone for missing from this one's list", async () => {
  const bobs = await rig.phoneWithTrace({}, { login: 'bob' });
  const { remoteId, remoteStatus, uploadState } = await bobs.upload();
  const app = await rig.phoneWithTrace({ remoteId, remoteStatus, uploadState });
  await app.services.onlineTraces.refresh();
  assert.equal(await statusOf(app), 'uploaded');
});

test('the link to a trace works in a browser that is logged out', async () => {
  for (const [visibility, path] of [
    ['identifiable', /\/user\/alice\/traces\/\d+$/],
    ['trackable', /\/traces\/mine$/],
  ]) {
    const app = await rig.phoneWithTrace({ visibility });
    const url = app.services.onlineTraces.pageUrl(await app.upload());
    assert.match(url, path);
    assert.equal((await fetch(url)).status, 200);
  }
});

test('a 429 holds the rest of a batch, and each shows the real wait until it is over', async () => {
  const nowMs = new Date(2027, 0, 5, 9, 0).getTime();
  const app = await rig.phoneWithTrace({}, { nowMs });
  const chosen = [app.trace, await app.addTrace(), await app.addTrace()];
  rig.osm.fault('upload', 'status', { status: 429, retryAfterS: 7200, times: 1 });

  const failed = await app.services.uploader.uploadSeveral(chosen);
  assert.deepEqual(
    [failed.length, rig.osm.count('upload'), failed.some(mayBeOnline)],
    [3, 1, false],
  );
  for (const trace of failed) assert.match(reasonShown(app, trace), /Retry after 11:00$/);

  app.phone.passTime(120 * MINUTE_MS);
  assert.equal(reasonShown(app, failed[0]), 'Too many uploads in a short time.');
  assert.deepEqual(await app.services.uploader.uploadSeveral(chosen), []);
});

test('a trace over the limit is refused before a file is written', async (context) => {
  const app = await rig.phoneWithTrace();
  const { publishing, exporter } = app.services;
  const plan = { ...(await publishing.plan(app.trace)), pointCount: MAX_TRACE_POINTS + 1 };
  context.mock.method(publishing, 'plan', async () => plan);
  const writing = context.mock.method(exporter, 'writeForUpload');

  assert.match(reasonShown(app, await app.upload()), /at most 1,000,000 points/);
  assert.deepEqual([writing.mock.callCount(), await statusOf(app)], [0, 'failed']);
});

test('uploads from before receipts claim nothing, and failed ones are in doubt', async () => {
  const phone = await createReleasedPhone();
  const services = await phone.relaunch();
  const traces = await services.traces.list();
  const inState = (state) => traces.find(({ uploadState }) => uploadState === state);

  const [{ details, ranges, pointCount }] = receiptsToShow(inState('uploaded'));
  assert.deepEqual([details, ranges, pointCount], [null, null, null]);
  assert.equal(uploadStatusOf(inState('failed')), 'unanswered');
  assert.equal(reasonShown({ phone, services }, inState('failed')), 'No connection');
});

test("a blocked user who signs in sees OpenStreetMap's message", async () => {
  const { auth, language } = (await rig.phoneWithTrace()).services;
  rig.osm.fault('user', 'status', { status: 403, message: 'You have an urgent message.' });
  const error = await auth.signIn().then(assert.fail, (reason) => reason);
  assert.match(describeError(language.i18n.t, error), /sign in: You have an urgent message\.$/);
});
