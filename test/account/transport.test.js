import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createTransport } from '../../src/services/account/transport.js';
import { offline } from '../helpers/launch-phone.js';

const MINUTE_MS = 60_000;
const config = { backendUrl: '' };
const silence = () => new Promise(() => {});
const get = (fetch, options) => createTransport({ config, fetch }).request('GET', '/sync', options);

const beginUpload = () => {
  const upload = { progress: [] };
  const files = {
    upload: (file, url, options) =>
      new Promise((answer) => Object.assign(upload, options, { answer })),
  };
  const onProgress = ({ sentBytes }) => upload.progress.push(sentBytes);
  upload.result = createTransport({ config, files }).sendFile('/traces', {}, { onProgress });
  return upload;
};

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

test('a request is aborted after 15 s of silence, and not before', async () => {
  const fetch = mock.fn(silence);
  const result = get(fetch);
  const { signal } = fetch.mock.calls[0].arguments[1];
  mock.timers.tick(14_999);
  assert.equal(signal.aborted, false);
  mock.timers.tick(1);
  assert.equal(signal.aborted, true);
  await assert.rejects(result, { code: 'network.timeout' });
});

test('a body that never ends is silence too', async () => {
  const result = get(async () => ({ status: 200, text: silence }));
  await new Promise(setImmediate);
  mock.timers.tick(15_000);
  await assert.rejects(result, { code: 'network.timeout' });
});

test('each kind of failure has its own code', async () => {
  const answering = (status, body) => get(async () => new Response(body, { status }));
  await assert.rejects(get(offline), { code: 'network.offline' });
  await assert.rejects(answering(401, '{}'), { code: 'network.unauthorized' });
  await assert.rejects(answering(200, '<h1>Hotel Wi-Fi</h1>'), { code: 'network.garbled' });
  await assert.rejects(answering(502, '<h1>Bad gateway</h1>'), { details: { status: 502 } });
  await assert.rejects(answering(429, '{"code":"rate_limited","retryAfterS":9}'), {
    code: 'network.refused',
    details: { status: 429, code: 'rate_limited', retryAfterS: 9 },
  });
  assert.equal(await answering(204, null), null);
});

test('a caller that gives up is not told that it is offline', async () => {
  const controller = new AbortController();
  const result = get(silence, { signals: [controller.signal] });
  controller.abort();
  await assert.rejects(result, { code: 'network.cancelled' });
  await assert.rejects(get(offline, { signals: [controller.signal] }), {
    code: 'network.cancelled',
  });
});

test('an upload may advance for an hour, and then wait for its reply', async () => {
  const upload = beginUpload();
  for (let sentBytes = 1; sentBytes <= 120; sentBytes += 1) {
    mock.timers.tick(MINUTE_MS / 2);
    upload.onProgress({ sentBytes, totalBytes: 120 });
  }
  mock.timers.tick(50_000);
  upload.answer({ status: 200, body: '{"remoteId":7}' });
  assert.deepEqual(await upload.result, { remoteId: 7 });
  assert.equal(upload.progress.length, 120);
});

test('an upload that stands still times out before the phone calls it a lost connection', async () => {
  const upload = beginUpload();
  upload.onProgress({ sentBytes: 1, totalBytes: 2 });
  mock.timers.tick(MINUTE_MS - 1000);
  await assert.rejects(upload.result, { code: 'network.timeout' });
  assert.equal(upload.signal.aborted, true);
});
