import { STATUS_CODES } from 'node:http';
import { sendRefusal } from './refusal.js';

/** Lets the endpoint do its work, then hands its reply's body to `replace` instead of sending it. */
const onReply = (response, replace) => {
  const { send } = response;
  response.send = (body) => {
    response.send = send;
    replace(body);
    return response;
  };
};

const sendStatus = (response, { status, message = STATUS_CODES[status], retryAfterS }) => {
  if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
  sendRefusal(response, { status, message });
};

/** With a `status`, this is the CDN giving up on a server that finishes the job: no Error header. */
const loseReply = ({ request, response, next, fault }) => {
  onReply(response, () =>
    fault.status ? response.sendStatus(fault.status) : request.socket.destroy(),
  );
  next();
};

const answerAfterWait = ({ request, next, wait }) =>
  wait().then(() => request.socket.destroyed || next());

/** `wait()` lasts until the fault is released or, if it has a `delayMs`, that long at most. */
export const FAULT_KINDS = {
  status: {
    label: 'Answer with a status',
    defaults: { status: 503 },
    apply: ({ request, response, fault }) =>
      request.resume().once('end', () => sendStatus(response, fault)),
  },
  slow: { label: 'Answer slowly', defaults: { delayMs: 5000 }, apply: answerAfterWait },
  hold: { label: 'Hold the request until released', apply: answerAfterWait },
  holdReply: {
    label: 'Do the work, hold the reply until released',
    apply: ({ response, next, wait }) => {
      onReply(response, (body) => wait().then(() => response.send(body)));
      next();
    },
  },
  loseReply: { label: 'Do the work, lose the reply', apply: loseReply },
  listLater: {
    label: 'Take the upload, lose the reply, list it when released',
    isForUploads: true,
    apply: (exchange) => {
      exchange.response.locals.waitBeforeListing = exchange.wait;
      loseReply(exchange);
    },
  },
  cutRequest: {
    label: 'Cut the connection in mid-request',
    apply: ({ request }) => request.once('readable', () => request.socket.destroy()),
  },
  cutReply: {
    label: 'Cut the connection in mid-reply',
    apply: ({ request, response, next }) => {
      onReply(response, (body) => {
        const bytes = Buffer.from(body);
        response.set('Content-Length', bytes.length);
        response.write(bytes.subarray(0, bytes.length / 2), () => request.socket.destroy());
      });
      next();
    },
  },
  failImport: {
    label: 'Take the upload, fail its import',
    isForUploads: true,
    apply: ({ response, next }) => {
      response.locals.importError = 'A fault was switched on.';
      next();
    },
  },
};
