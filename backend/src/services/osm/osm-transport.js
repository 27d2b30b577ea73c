import http from 'node:http';
import https from 'node:https';
import { createRequire } from 'node:module';
import { Transform } from 'node:stream';
import { text } from 'node:stream/consumers';
import { ApiError } from '../../utils/api-error.js';
import { osmTimeout, osmUnreachable } from './osm-errors.js';

const { version } = createRequire(import.meta.url)('../../../package.json');

const headersFor = (osmToken) => ({
  'User-Agent': `Treadline/${version}`,
  ...(osmToken && { Authorization: `Bearer ${osmToken}` }),
});

/** Passes bytes on, but holds back the chunk that completes them until `release` resolves. */
const holdLastChunk = (totalBytes, release) => {
  let seenBytes = 0;
  return new Transform({
    transform: (chunk, _encoding, done) => {
      seenBytes += chunk.length;
      if (seenBytes < totalBytes) done(null, chunk);
      else release().then(() => done(null, chunk), done);
    },
  });
};

/** Both calls resolve to `{ status, headers, text }`, or reject with an ApiError. */
export const createOsmTransport = ({ config }) => {
  const openCalls = new Set();
  let isClosed = false;

  const abortable = async (call) => {
    if (isClosed) throw osmUnreachable();
    const controller = new AbortController();
    openCalls.add(controller);
    try {
      return await call(controller);
    } catch (error) {
      const reason = controller.signal.reason ?? error;
      throw reason instanceof ApiError ? reason : osmUnreachable(reason);
    } finally {
      openCalls.delete(controller);
    }
  };

  const request = (url, { osmToken, signal, ...init } = {}) =>
    abortable(async (controller) => {
      const timer = setTimeout(() => controller.abort(osmTimeout()), config.OSM_TIMEOUT_MS);
      try {
        const response = await fetch(url, {
          ...init,
          headers: headersFor(osmToken),
          redirect: 'manual',
          signal: signal ? AbortSignal.any([controller.signal, signal]) : controller.signal,
        });
        return { status: response.status, headers: response.headers, text: await response.text() };
      } finally {
        clearTimeout(timer);
      }
    });

  /**
   * Streams a form. OpenStreetMap cannot have all of it until `beforeLastBytes` has resolved,
   * which is not called unless a fresh connection has opened; fetch gives neither guarantee.
   * Only silence times out, so a slow upload that advances is never cut off.
   */
  const postForm = (url, { osmToken, form, beforeLastBytes }) =>
    abortable((controller) => {
      const isSecure = new URL(url).protocol === 'https:';
      const totalBytes = form.getLengthSync();
      const outgoing = (isSecure ? https : http).request(url, {
        method: 'POST',
        headers: form.getHeaders({ ...headersFor(osmToken), 'Content-Length': totalBytes }),
        agent: false,
        timeout: config.OSM_UPLOAD_TIMEOUT_MS,
        signal: controller.signal,
      });
      outgoing.on('timeout', () => controller.abort(osmTimeout()));

      return new Promise((resolve, reject) => {
        const gate = holdLastChunk(totalBytes, beforeLastBytes);
        for (const stream of [form, gate, outgoing]) stream.on('error', reject);
        outgoing.on('socket', (socket) =>
          socket.once(isSecure ? 'secureConnect' : 'connect', () => form.pipe(gate).pipe(outgoing)),
        );
        outgoing.on('response', (incoming) => {
          const head = { status: incoming.statusCode, headers: new Headers(incoming.headers) };
          text(incoming).then((body) => resolve({ ...head, text: body }), reject);
        });
      }).finally(() => outgoing.destroy());
    });

  const close = () => {
    isClosed = true;
    for (const controller of openCalls) controller.abort();
  };

  return { request, postForm, close };
};
