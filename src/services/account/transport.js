import { AppError } from '../../rules/app-error.js';

const REQUEST_TIMEOUT_MS = 15_000;
/** Both phone systems give up after 60 s of silence, with an error that reads as being offline. */
const UPLOAD_SILENCE_MS = 55_000;

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const readReply = ({ status, body }) => {
  const json = parseJson(body);
  if (status === 401) throw new AppError('network.unauthorized', { ...json, status });
  if (status < 200 || status > 299) throw new AppError('network.refused', { ...json, status });
  // A Wi-Fi login page answers 200 too.
  if (json === null && status !== 204) throw new AppError('network.garbled');
  return json;
};

/**
 * Runs `send(signal, allowMs)` until it answers, its time runs out or one of `signals` aborts.
 * `allowMs` starts the wait again.
 */
export const withDeadline = async ({ timeoutMs, signals = [] }, send) => {
  if (signals.some((signal) => signal.aborted)) throw new AppError('network.cancelled');
  const controller = new AbortController();
  let timer;
  let cancel;
  let isOver = false;
  try {
    return await new Promise((resolve, reject) => {
      const giveUp = (error) => {
        reject(error);
        controller.abort();
      };
      const allowMs = (waitMs) => {
        clearTimeout(timer);
        if (!isOver) timer = setTimeout(() => giveUp(new AppError('network.timeout')), waitMs);
      };
      cancel = () => giveUp(new AppError('network.cancelled'));
      for (const signal of signals) signal.addEventListener('abort', cancel);
      allowMs(timeoutMs);
      // The cause is left out because it can quote the address, and so a bounding box.
      send(controller.signal, allowMs).then(resolve, () => reject(new AppError('network.offline')));
    });
  } finally {
    isOver = true;
    clearTimeout(timer);
    for (const signal of signals) signal.removeEventListener('abort', cancel);
  }
};

/** Talks to the backend, knowing nothing of sessions. Every failure is a `network.*` AppError. */
export const createTransport = ({ config, fetch, files }) => ({
  request: async (
    method,
    path,
    { body, headers, signals, timeoutMs = REQUEST_TIMEOUT_MS } = {},
  ) => {
    const reply = await withDeadline({ timeoutMs, signals }, async (ownSignal) => {
      const response = await fetch(`${config.backendUrl}${path}`, {
        method,
        headers: { ...(body && { 'Content-Type': 'application/json' }), ...headers },
        body: body ? JSON.stringify(body) : undefined,
        signal: ownSignal,
      });
      return { status: response.status, body: await response.text() };
    });
    return readReply(reply);
  },

  sendFile: async (path, file, { parameters, headers, onProgress, signals } = {}) => {
    const deadline = { timeoutMs: UPLOAD_SILENCE_MS, signals };
    const reply = await withDeadline(deadline, async (ownSignal, allowMs) =>
      files.upload(file, `${config.backendUrl}${path}`, {
        fieldName: 'file',
        mimeType: 'application/gpx+xml',
        parameters,
        headers,
        signal: ownSignal,
        onProgress: (progress) => {
          allowMs(UPLOAD_SILENCE_MS);
          onProgress?.(progress);
        },
      }),
    );
    return readReply(reply);
  },
});
